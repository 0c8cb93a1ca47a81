import { describe, expect, it } from "vitest";
import { setUpDeployment } from "./support/deployment.js";
import { findInconsistencies } from "./support/inconsistencies.js";
import { startWriteLoad } from "./support/write-load.js";

const deployment = await setUpDeployment();

describe("SIGKILL during concurrent reviews and uploads", () => {
  it.each([20, 50, 80, 110, 140])("loses nothing after %i writes", async (writeCount) => {
    const api = await deployment.startApi();
    const { journal, stopLoad } = await startWriteLoad(deployment, () => api.client);
    await journal.waitForOutcomes("acknowledged", writeCount);

    await Promise.all([api.stopServer("SIGKILL"), stopLoad()]);

    const nextApi = await deployment.startApi();
    const outcomeCounts = journal.getOutcomeCounts();
    console.log(outcomeCounts);
    expect(Object.keys(outcomeCounts).sort()).toEqual(["acknowledged", "connection_lost"]);
    expect(await findInconsistencies(deployment, nextApi.client, journal)).toEqual([]);
    await nextApi.stopServer();
  });
});
