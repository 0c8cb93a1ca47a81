import { describe, expect, it } from "vitest";
import { OPERATIONS } from "../support/generated-requests/operations.js";
import { runOperation } from "../support/generated-requests/run-operation.js";
import { SecretRegistry } from "../support/generated-requests/secret-registry.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();

describe("15 generated requests cause no server error, schema violation or leak", () => {
  it.each(OPERATIONS)("$operationId", async (operation) => {
    const secrets = new SecretRegistry();
    secrets.addSecret("AUTH_CODE_SECRET", testApp.config.authCodeSecret);
    const options = { seed: "quick", batchCount: 1, batchSize: 15, secrets };

    const { failures } = await runOperation(testApp, operation, options);

    expect(failures).toEqual([]);
    expect(secrets.findLeak(testApp.logDestination.lines.join("\n"))).toBeUndefined();
  });
});
