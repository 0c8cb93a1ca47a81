import { inspect } from "node:util";
import type { HttpResponse } from "../http-client.js";
import { deleteAllRows } from "../test-database.js";
import { createFixture, type FixtureTarget } from "./fixture.js";
import type { Operation } from "./operations.js";
import { Random } from "./random.js";
import { buildValidRequest, type GeneratedRequest, generateRequest } from "./requests.js";
import { findSchemaViolation } from "./response-schema.js";
import type { SecretRegistry } from "./secret-registry.js";

interface RunOptions {
  seed: string;
  /** Each batch gets a new fixture, because a successful write can delete or use up its rows. */
  batchCount: number;
  batchSize: number;
  secrets: SecretRegistry;
}

function describeFailure(problem: string, request: GeneratedRequest, response: HttpResponse) {
  const requestText = inspect(request, { depth: 4, maxStringLength: 100, breakLength: Infinity });
  return `${problem}: ${requestText} -> ${response.status} ${response.text.slice(0, 200)}`;
}

/** Sends generated requests for `operation`, and returns their statuses and every failure. */
export async function runOperation(
  target: FixtureTarget,
  operation: Operation,
  { seed, batchCount, batchSize, secrets }: RunOptions,
) {
  const random = new Random(`${seed}:${operation.operationId}`);
  const statuses: number[] = [];
  const failures: string[] = [];

  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    await deleteAllRows(target.database);
    const fixture = await createFixture(target, operation, secrets);
    const requests = Array.from({ length: batchSize }, () =>
      generateRequest(operation, fixture, random),
    );
    for (const request of [...requests, buildValidRequest(operation, fixture)]) {
      const response = await target.client.sendRequest(operation.method, request.path, request);
      const caller = fixture.callers.find(({ token }) => token === request.token);
      // Signing in needs no token; its response goes to the user whose code was sent.
      const reader = operation.operationId === "verifyCode" ? response.body?.user : caller;
      const leak = secrets.findLeak(`${[...response.headers]} ${response.text}`, reader?.id);
      const problem =
        (response.status >= 500 && "server error") ||
        (leak && `leaked ${leak}`) ||
        findSchemaViolation(operation, response);
      statuses.push(response.status);
      if (problem) failures.push(describeFailure(problem, request, response));
    }
  }

  if (!statuses.some((status) => status < 300)) {
    failures.push(`No request succeeded; add the valid values to createFixture. ${statuses}`);
  }
  return { statuses, failures };
}
