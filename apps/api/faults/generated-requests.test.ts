import { afterAll, describe, expect, it } from "vitest";
import { OPERATIONS, type Operation } from "../test/support/generated-requests/operations.js";
import { runOperation } from "../test/support/generated-requests/run-operation.js";
import { SecretRegistry } from "../test/support/generated-requests/secret-registry.js";
import { countValues } from "./support/count-values.js";
import { setUpDeployment } from "./support/deployment.js";

const MIN_REQUEST_COUNT = 10_000;
const BATCH_SIZE = 30;
const SEED = process.env.FAULTS_SEED ?? "1";

const deployment = await setUpDeployment();
const { client } = await deployment.startApi();
const secrets = new SecretRegistry();
secrets.addSecret("AUTH_CODE_SECRET", deployment.environment.AUTH_CODE_SECRET);
secrets.addSecret("database password", deployment.cluster.password);
const statusesByOperation = new Map<string, number[]>();

/** An operation's share of the requests grows with its number of inputs. */
function getBatchCount({ inputs }: Operation) {
  const totalWeight = OPERATIONS.length + OPERATIONS.flatMap((other) => other.inputs).length;
  return Math.ceil((MIN_REQUEST_COUNT * (1 + inputs.length)) / totalWeight / BATCH_SIZE);
}

afterAll(() => {
  statusesByOperation.set("Total", [...statusesByOperation.values()].flat());
  const rows = [...statusesByOperation].map(([name, statuses]) => [
    name,
    { ...countValues(statuses), all: statuses.length },
  ]);
  console.table(Object.fromEntries(rows));
});

describe("generated requests cause no server error, schema violation or leak", () => {
  it.each(OPERATIONS)("$operationId", async (operation) => {
    const batchCount = getBatchCount(operation);
    const options = { seed: SEED, batchCount, batchSize: BATCH_SIZE, secrets };

    const { statuses, failures } = await runOperation(
      { ...deployment, client },
      operation,
      options,
    );

    statusesByOperation.set(operation.operationId, statuses);
    expect(failures).toEqual([]);
    expect(secrets.findLeak(deployment.logDestination.lines.splice(0).join("\n"))).toBeUndefined();
  });
});
