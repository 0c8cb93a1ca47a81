import { describe, expect, it } from "vitest";
import { listingSchema } from "../../src/schemas/listing.schema.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const {
  client,
  clock,
  createUser,
  createGym,
  createOwnedGym,
  createClassSession,
  createCoach,
  linkCoach,
} = await setUpTestApp();

describe("GET /me/gyms", () => {
  it("lists only the user's gyms, newest first", async () => {
    const { gym, token } = await createOwnedGym({ name: "Older" });
    clock.advanceTime({ hours: 1 });
    await createGym({ ownerId: gym.ownerId, name: "Newer" });
    await createGym({ name: "Another owner's" });

    const response = await client.get("/me/gyms", { token });

    expect(response.body).toMatchObject({
      items: [{ name: "Newer" }, { name: "Older" }],
      nextCursor: null,
    });
  });

  it.each(NON_PUBLIC_GYMS)("includes a %s gym", async (_state, values) => {
    const { gym, token } = await createOwnedGym(values);

    const response = await client.get("/me/gyms", { token });

    expect(response.body.items).toMatchObject([
      { id: gym.id, status: gym.status, suspensionReason: gym.suspensionReason },
    ]);
  });
});

describe("GET /me/gyms/:id", () => {
  it("returns exactly the fields of the Listing schema", async () => {
    const { gym, token } = await createOwnedGym();
    await createClassSession({ gymId: gym.id });

    const response = await client.get(`/me/gyms/${gym.id}`, { token });

    expect(listingSchema.parse(response.body)).toEqual(response.body);
  });

  it("names what an empty draft needs", async () => {
    const { gym, token } = await createOwnedGym({
      status: "draft",
      sports: [],
      lat: null,
      lng: null,
      whatsapp: null,
    });

    const response = await client.get(`/me/gyms/${gym.id}`, { token });

    expect(response.body.missingRequirements).toEqual(["sports", "pin", "whatsapp"]);
  });

  it("counts only the gym's own pending invitations", async () => {
    const { gym, token } = await createOwnedGym();
    const coach = await createCoach();
    await createCoach({ gymId: gym.id });
    await linkCoach({ gymId: gym.id, coachId: coach.id, status: "invited" });
    await linkCoach({ gymId: (await createGym()).id, coachId: coach.id, status: "invited" });

    const response = await client.get(`/me/gyms/${gym.id}`, { token });

    expect(response.body.pendingInvitationCount).toBe(1);
  });

  it.each([
    [false, 59],
    [true, 60],
  ])("sets isTimetableConfirmationDue to %s after %i days", async (isDue, dayCount) => {
    const { gym, token } = await createOwnedGym();
    await createClassSession({ gymId: gym.id });
    clock.advanceTime({ hours: dayCount * 24 });

    const response = await client.get(`/me/gyms/${gym.id}`, { token });

    expect(response.body.isTimetableConfirmationDue).toBe(isDue);
  });

  it("asks for no confirmation of a timetable without classes", async () => {
    const { gym, token } = await createOwnedGym();
    clock.advanceTime({ hours: 60 * 24 });

    const response = await client.get(`/me/gyms/${gym.id}`, { token });

    expect(response.body.isTimetableConfirmationDue).toBe(false);
  });

  it("answers 404 to another user", async () => {
    const gym = await createGym();
    const { token } = await createUser();

    const response = await client.get(`/me/gyms/${gym.id}`, { token });

    expect(response.status).toBe(404);
  });
});
