import { describe, expect, it } from "vitest";
import { runConcurrently } from "../test/support/run-concurrently.js";
import { countValues } from "./support/count-values.js";
import { setUpDeployment } from "./support/deployment.js";
import { findInconsistencies } from "./support/inconsistencies.js";
import { startCluster, stopCluster } from "./support/postgres-cluster.js";
import { startWriteLoad } from "./support/write-load.js";

const UNAVAILABLE = "503 service_unavailable";

const deployment = await setUpDeployment();
const { client } = await deployment.startApi();

describe.each(["fast", "immediate"] as const)("restarting PostgreSQL in %s mode", (mode) => {
  async function runDuringOutage<Result>(operation: () => Promise<Result>) {
    await stopCluster(deployment.cluster, mode);
    return operation().finally(() => startCluster(deployment.cluster));
  }

  it("answers a read with 503 in the error shape", async () => {
    const { status, body } = await runDuringOutage(() => client.get("/gyms"));

    expect(status).toBe(503);
    expect(body).toEqual({ code: "service_unavailable", message: expect.any(String) });
  });

  it("answers 30 concurrent reads with 200 right after the restart", async () => {
    await runConcurrently(30, () => client.get("/gyms"));
    await runDuringOutage(() => client.get("/gyms"));

    const responses = await runConcurrently(30, () => client.get("/gyms"));

    expect(countValues(responses.map(({ status }) => status))).toEqual({ 200: 30 });
  });

  it("answers writes under load with 503, resumes them and loses nothing", async () => {
    const { journal, stopLoad } = await startWriteLoad(deployment, () => client);
    await journal.waitForOutcomes("acknowledged", 60);

    await runDuringOutage(() => journal.waitForOutcomes(UNAVAILABLE, 100));
    const restartTimeMs = performance.now();
    await journal.waitForOutcomes("acknowledged", 1);
    const recoveryMs = Math.round(performance.now() - restartTimeMs);
    await journal.waitForOutcomes("acknowledged", 60);
    await stopLoad();

    const outcomeCounts = journal.getOutcomeCounts();
    console.log({ ...outcomeCounts, recoveryMs });
    expect(Object.keys(outcomeCounts).sort()).toEqual([UNAVAILABLE, "acknowledged"]);
    expect(await findInconsistencies(deployment, client, journal)).toEqual([]);
  });
});
