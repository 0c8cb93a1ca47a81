import { describe, expect, it } from "vitest";
import { getOnlyRow } from "../../src/db/database.js";
import { gyms } from "../../src/db/schema/gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, database, geocoder, createUser, createOwnedGym, createClassSession } =
  await setUpTestApp();

const REQUIRED_FIELDS = { name: "Nile Boxing", governorate: "giza", district: "dokki" };
const SUSPENSION = { suspendedAt: new Date("2027-01-01"), suspensionReason: "Fake photos" };

async function postGym(fields: object = {}) {
  const { token } = await createUser();
  return client.post("/gyms", { token, body: { ...REQUIRED_FIELDS, ...fields } });
}

function patchGym({ gym, token }: { gym: { id: string }; token: string }, body: object) {
  return client.patch(`/gyms/${gym.id}`, { token, body });
}

describe("POST /gyms", () => {
  it("creates a draft from a name and an area", async () => {
    const response = await postGym();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ ...REQUIRED_FIELDS, status: "draft", sports: [] });
  });

  it("ignores a status and a rating in the body", async () => {
    const response = await postGym({ status: "published", ratingAvg: 5 });

    expect(response.body).toMatchObject({ status: "draft", ratingAvg: 0 });
  });

  it("saves an address without geocoding it", async () => {
    const response = await postGym({ address: "12 Tahrir Street" });

    expect(response.body).toMatchObject({ address: "12 Tahrir Street", lat: null, lng: null });
    expect(geocoder.requestedAddresses).toEqual([]);
  });

  it("stores a WhatsApp number typed in Arabic digits as +20 and 10 digits", async () => {
    const response = await postGym({ whatsapp: "٠١٠ ١٢٣٤ ٥٦٧٨" });

    expect(response.body.whatsapp).toBe("+201012345678");
  });

  it("stores a repeated sport once", async () => {
    const response = await postGym({ sports: ["mma", "boxing", "mma"] });

    expect(response.body.sports).toEqual(["mma", "boxing"]);
  });

  it.each([
    ["a 1-character name", { name: " A " }, "name", "too_short"],
    ["an 81-character name", { name: "A".repeat(81) }, "name", "too_long"],
    ["a NUL in the address", { address: "12\u0000 Tahrir" }, "address", "invalid"],
    ["a 2001-character description", { description: "A".repeat(2001) }, "description", "too_long"],
    ["an unknown sport", { sports: ["chess"] }, "sports", "invalid"],
    ["no district", { district: undefined }, "district", "required"],
    ["Dokki in Cairo", { governorate: "cairo" }, "district", "invalid"],
    ["a landline", { whatsapp: "02 2345 6789" }, "whatsapp", "whatsapp_invalid"],
    ["lat without lng", { lat: 30 }, "lng", "required"],
  ])("rejects %s", async (_input, fields, field, code) => {
    const response = await postGym(fields);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toMatchObject([{ field, code }]);
  });

  it("answers 3 identical requests with the same draft", async () => {
    const { token } = await createUser();
    const body = { ...REQUIRED_FIELDS, sports: ["mma"], whatsapp: "01001234567" };

    const responses = await runConcurrently(3, () => client.post("/gyms", { token, body }));

    const draft = getOnlyRow(await database.select().from(gyms));
    expect(responses.map((response) => response.body.id)).toEqual(Array(3).fill(draft.id));
  });

  it("creates a second draft with the same name at another address", async () => {
    const { token } = await createUser();
    await client.post("/gyms", { token, body: { ...REQUIRED_FIELDS, address: "1 Nile Street" } });

    await client.post("/gyms", { token, body: { ...REQUIRED_FIELDS, address: "2 Nile Street" } });

    expect(await database.$count(gyms)).toBe(2);
  });

  it("creates 20 of 22 concurrently requested gyms", async () => {
    const { token } = await createUser();

    const responses = await runConcurrently(22, (index) =>
      client.post("/gyms", { token, body: { ...REQUIRED_FIELDS, name: `Gym ${index}` } }),
    );

    expect(await database.$count(gyms)).toBe(20);
    expect(responses.filter(({ body }) => body.code === "gym_limit_reached")).toHaveLength(2);
  });
});

describe("PATCH /gyms/:id", () => {
  it("changes only the fields in the body", async () => {
    const ownedGym = await createOwnedGym({ description: "Two rings" });

    const response = await patchGym(ownedGym, { name: "Renamed" });

    expect(response.body).toMatchObject({
      name: "Renamed",
      description: "Two rings",
      sports: ["boxing"],
      status: "published",
    });
  });

  it("makes a renamed gym searchable by its new name", async () => {
    const ownedGym = await createOwnedGym();

    await patchGym(ownedGym, { name: "أكاديمية الأبطال" });

    const response = await client.get("/gyms", { query: { query: "الابطال" } });
    expect(response.body.items).toMatchObject([{ id: ownedGym.gym.id }]);
  });

  it("keeps a confirmed pin when the address changes", async () => {
    const ownedGym = await createOwnedGym({ lat: 30.1, lng: 31.3 });

    const response = await patchGym(ownedGym, { address: "9 Mosaddak Street" });

    expect(response.body).toMatchObject({ lat: 30.1, lng: 31.3 });
  });

  it("rejects a governorate that does not contain the saved district", async () => {
    const response = await patchGym(await createOwnedGym(), { governorate: "cairo" });

    expect(response.body.fieldErrors).toEqual([{ field: "district", code: "invalid" }]);
  });

  it.each([
    ["draft", "published", 200],
    ["published", "hidden", 404],
    ["hidden", "published", 200],
  ] as const)(
    "changes a %s gym to %s, after which its page answers %i",
    async (initialStatus, status, expectedStatus) => {
      const ownedGym = await createOwnedGym({ status: initialStatus });

      await patchGym(ownedGym, { status });

      expect((await client.get(`/gyms/${ownedGym.gym.id}`)).status).toBe(expectedStatus);
    },
  );

  it.each([
    ["sports", { sports: [] }],
    ["pin", { lat: null, lng: null }],
    ["whatsapp", { whatsapp: null }],
  ])("refuses to publish a draft without %s", async (field, values) => {
    const ownedGym = await createOwnedGym({ status: "draft", ...values });

    const response = await patchGym(ownedGym, { status: "published" });

    expect(response.status).toBe(422);
    expect(response.body).toMatchObject({
      code: "gym_incomplete",
      fieldErrors: [{ field, code: "required_to_publish" }],
    });
  });

  it("publishes a draft that the same request completes", async () => {
    const ownedGym = await createOwnedGym({ status: "draft", lat: null, lng: null });

    const response = await patchGym(ownedGym, { lat: 30.1, lng: 31.3, status: "published" });

    expect(response.body).toMatchObject({ status: "published", missingRequirements: [] });
  });

  it.each([{ sports: [] }, { whatsapp: null }, { lat: null, lng: null }])(
    "rejects %j for a published gym",
    async (changes) => {
      const ownedGym = await createOwnedGym();

      const response = await patchGym(ownedGym, changes);

      expect(response.status).toBe(422);
      expect(await database.select().from(gyms)).toEqual([ownedGym.gym]);
    },
  );

  it("refuses to republish a suspended gym, with the moderator's reason", async () => {
    const ownedGym = await createOwnedGym({ status: "hidden", ...SUSPENSION });

    const response = await patchGym(ownedGym, { status: "published" });

    expect(response.status).toBe(403);
    expect(response.body).toMatchObject({
      code: "gym_suspended",
      params: { reason: "Fake photos" },
    });
  });

  it("saves a correction to a suspended gym and keeps the suspension", async () => {
    const ownedGym = await createOwnedGym(SUSPENSION);

    const response = await patchGym(ownedGym, { name: "Corrected", suspensionReason: null });

    expect(response.body).toMatchObject({ name: "Corrected", suspensionReason: "Fake photos" });
  });

  it.each(["regular", "ramadan"] as const)(
    "refuses to remove a sport that a class of the %s timetable uses",
    async (timetableKind) => {
      const ownedGym = await createOwnedGym({ sports: ["boxing", "mma"] });
      await createClassSession({ gymId: ownedGym.gym.id, sport: "mma", timetableKind });

      const response = await patchGym(ownedGym, { sports: ["boxing"] });

      expect(response.status).toBe(409);
      expect(response.body).toMatchObject({
        code: "sport_in_use",
        params: { sport: "mma", count: 1 },
      });
    },
  );

  it("refuses to remove every sport of a draft that has a class", async () => {
    const ownedGym = await createOwnedGym({ status: "draft" });
    await createClassSession({ gymId: ownedGym.gym.id });

    const response = await patchGym(ownedGym, { sports: [] });

    expect(response.body.code).toBe("sport_in_use");
  });

  it("removes a sport that no class uses", async () => {
    const ownedGym = await createOwnedGym({ sports: ["boxing", "mma"] });
    await createClassSession({ gymId: ownedGym.gym.id, sport: "boxing" });

    const response = await patchGym(ownedGym, { sports: ["boxing"] });

    expect(response.body.sports).toEqual(["boxing"]);
  });
});
