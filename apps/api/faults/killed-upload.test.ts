import { readdir } from "node:fs/promises";
import { subHours } from "date-fns/subHours";
import { describe, expect, it } from "vitest";
import { runTransaction } from "../src/db/database.js";
import { gyms } from "../src/db/schema/gyms.js";
import { photoFiles } from "../src/db/schema/photo-files.js";
import { waitForBlockedBackends } from "../test/support/blocked-backends.js";
import { PHOTO_UPLOAD } from "../test/support/route-scenario.js";
import { setUpDeployment } from "./support/deployment.js";

const { database, environment, createOwnedGym, startApi } = await setUpDeployment();

/** The gym's lock stops the upload after it has stored its files and before it inserts its row. */
async function killApiDuringUpload() {
  const api = await startApi();
  const { gym, token } = await createOwnedGym();
  await runTransaction(database, async (transaction) => {
    await transaction.select().from(gyms).for("update");
    const upload = api.client.post(`/gyms/${gym.id}/photos`, { token, ...PHOTO_UPLOAD });
    await waitForBlockedBackends(database.$client, 1);
    await Promise.allSettled([upload, api.stopServer("SIGKILL")]);
  });
}

function listPhotoFiles() {
  return readdir(environment.PHOTO_DIRECTORY);
}

describe("SIGKILL between an upload's files and its row", () => {
  it("leaves two files, which a process deletes 24 hours later", async () => {
    await killApiDuringUpload();
    expect(await listPhotoFiles()).toHaveLength(2);
    await database.update(photoFiles).set({ createdAt: subHours(new Date(), 24) });

    await startApi();

    await expect.poll(listPhotoFiles, { timeout: 30_000 }).toEqual([]);
  });
});
