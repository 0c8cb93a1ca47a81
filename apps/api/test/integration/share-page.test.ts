import { createHash } from "node:crypto";
import { describe, expect, it } from "vitest";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, createGym, createGymPhoto, createClassSession, createClosure, createCoach } =
  await setUpTestApp();

function getSharePage(gymId: string, headers = {}) {
  return client.get(`/share/gyms/${gymId}`, { query: { lang: "en" }, headers });
}

/** Pseudorandom Arabic letters, which compress worse than any real text. */
function buildIncompressibleText(seed: number, length: number) {
  const bytes = createHash("shake256", { outputLength: length }).update(String(seed)).digest();
  return String.fromCharCode(...Array.from(bytes, (byte) => 0x0621 + (byte % 26)));
}

describe("GET /share/gyms/:id", () => {
  it("has Open Graph tags with the name, the area and the photo", async () => {
    const gym = await createGym({ name: "Nile Boxing Club" });
    const photo = await createGymPhoto({ gymId: gym.id });

    const { text } = await getSharePage(gym.id);

    const tags = [...text.matchAll(/property="og:(\w+)" content="([^"]*)"/g)];
    expect(Object.fromEntries(tags.map(([, name, content]) => [name, content]))).toMatchObject({
      title: "Nile Boxing Club",
      description: "Boxing · Dokki, Giza",
      image: expect.stringContaining(photo.id),
    });
  });

  it("links to WhatsApp, the route and the app", async () => {
    const gym = await createGym({ whatsapp: "+201001234567", lat: 30.04, lng: 31.2 });

    const { text } = await getSharePage(gym.id);

    expect(text).toContain('href="https://wa.me/201001234567?text=');
    expect(text).toContain("destination=30.04%2C31.2");
    expect(text).toContain(`href="gawla://gyms/${gym.id}"`);
  });

  it.each([
    ["2027-02-01", "Evening class"],
    ["2027-02-08", "After iftar"],
    ["2027-03-08", "After iftar"],
    ["2027-03-09", "Evening class"],
  ])("on %s lists %j as the next Monday's class", async (date, expectedTitle) => {
    const { id: gymId } = await createGym({
      ramadanStartDate: "2027-02-08",
      ramadanEndDate: "2027-03-08",
    });
    await createClassSession({ gymId, title: "Evening class" });
    await createClassSession({ gymId, title: "After iftar", timetableKind: "ramadan" });
    clock.setTime(`${date}T10:00:00Z`);

    const { text } = await getSharePage(gymId);

    expect(text.match(/Evening class|After iftar/g)).toEqual([expectedTitle]);
  });

  it("lists no class on a closed date", async () => {
    const { id: gymId } = await createGym();
    await createClassSession({ gymId, title: "Evening class" });
    await createClosure({ gymId, startDate: "2027-01-11", endDate: "2027-01-11" });

    const { text } = await getSharePage(gymId);

    expect(text).toContain("Closed 11 Jan");
    expect(text).not.toContain("Evening class");
  });

  it("shows markup in any of the owner's texts as text", async () => {
    const markup = '"><script>alert(1)</script>';
    const { id: gymId } = await createGym({ name: markup, description: markup, address: markup });
    const coach = await createCoach({ gymId, name: markup });
    await createClassSession({ gymId, title: markup, coachId: coach.id });
    await createClosure({ gymId, startDate: "2027-02-01", endDate: "2027-02-02", note: markup });

    const { text } = await getSharePage(gymId);

    expect(text).toContain("&quot;&gt;&lt;script&gt;");
    expect(text).not.toContain("<script");
  });

  it("is under 30 KB compressed with 200 classes and the longest texts", async () => {
    const { id: gymId } = await createGym({ description: buildIncompressibleText(-1, 2000) });
    for (let index = 0; index < 200; index += 1) {
      const title = buildIncompressibleText(index, 80);
      await createClassSession({ gymId, title, dayOfWeek: index % 7, startMin: index * 5 });
    }

    const { status, bytes } = await getSharePage(gymId, { "Accept-Encoding": "gzip" });

    expect(status).toBe(200);
    expect(bytes.length).toBeLessThan(30_000);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 for a %s gym", async (_description, values) => {
    const gym = await createGym(values);

    expect((await getSharePage(gym.id)).status).toBe(404);
  });

  it("answers a malformed id with the 404 page", async () => {
    expect(await getSharePage("abc")).toMatchObject({
      status: 404,
      text: expect.stringContaining("This gym isn’t listed"),
    });
  });
});
