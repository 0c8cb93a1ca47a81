import { readdir } from "node:fs/promises";
import { addHours } from "date-fns/addHours";
import { describe, expect, it } from "vitest";
import { gymPhotos } from "../src/db/schema/gyms.js";
import { getPhotoKeys } from "../src/domain/photo-keys.js";
import { deleteOrphanedPhotoFiles } from "../src/services/orphaned-photo.service.js";
import { setUpDeployment } from "./support/deployment.js";
import { findInconsistencies } from "./support/inconsistencies.js";
import { startWriteLoad } from "./support/write-load.js";

const deployment = await setUpDeployment();

/** Kills a new API process once it has acknowledged `writeCount` writes. */
async function killApiUnderLoad(writeCount: number) {
  const api = await deployment.startApi();
  const { journal, stopLoad } = await startWriteLoad(deployment, () => api.client);
  await journal.waitForOutcomes("acknowledged", writeCount);
  await Promise.all([api.stopServer("SIGKILL"), stopLoad()]);
  return journal;
}

describe("SIGKILL during concurrent reviews and uploads", () => {
  it.each([20, 50, 80, 110, 140])("loses nothing after %i writes", async (writeCount) => {
    const journal = await killApiUnderLoad(writeCount);

    const nextApi = await deployment.startApi();
    const outcomeCounts = journal.getOutcomeCounts();
    console.log(outcomeCounts);
    expect(Object.keys(outcomeCounts).sort()).toEqual(["acknowledged", "connection_lost"]);
    expect(await findInconsistencies(deployment, nextApi.client, journal)).toEqual([]);
    await nextApi.stopServer();
  });

  it("leaves only the files of stored photos after the next day's cleanup", async () => {
    await killApiUnderLoad(50);
    const { database, photoStorage, environment } = deployment;
    const clock = { getCurrentTime: () => addHours(new Date(), 24) };
    const fileCountBefore = (await readdir(environment.PHOTO_DIRECTORY)).length;

    await deleteOrphanedPhotoFiles({ database, photoStorage, clock });

    const keys = await readdir(environment.PHOTO_DIRECTORY);
    const photos = await database.select().from(gymPhotos);
    const expectedKeys = photos.flatMap(({ id }) => Object.values(getPhotoKeys(id)));
    console.log({ orphanedFileCount: fileCountBefore - keys.length });
    expect(keys.sort()).toEqual(expectedKeys.sort());
  });
});
