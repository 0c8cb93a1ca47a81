import { describe, expect, it } from "vitest";
import { seedDatabaseIfEmpty } from "../../dev/seed/seed-database.js";
import { storeMissingSeedPhotos } from "../../dev/seed/seed-photos.js";
import { gymPhotos, gyms } from "../../src/db/schema/gyms.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, database, dependencies, photoStorage, createUser } = await setUpTestApp();

describe("the development seed", () => {
  it("publishes 24 gyms in an empty database", async () => {
    await seedDatabaseIfEmpty(dependencies);

    expect((await client.get("/gyms")).body.totalCount).toBe(24);
  });

  it("adds nothing to a database that has a user", async () => {
    await createUser();

    await seedDatabaseIfEmpty(dependencies);

    expect(await database.$count(gyms)).toBe(0);
  });

  it("stores a full size and a thumbnail for each seeded photo", async () => {
    await seedDatabaseIfEmpty(dependencies);

    await storeMissingSeedPhotos(dependencies);

    expect(photoStorage.files.size).toBe(2 * (await database.$count(gymPhotos)));
  });

  it("stores no file for a photo that was deleted", async () => {
    await seedDatabaseIfEmpty(dependencies);
    await database.delete(gymPhotos);

    await storeMissingSeedPhotos(dependencies);

    expect(photoStorage.files.size).toBe(0);
  });
});
