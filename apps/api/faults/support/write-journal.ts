import { vi } from "vitest";
import type { HttpResponse } from "../../test/support/http-client.js";
import { countValues } from "./count-values.js";

/** A review's state is its rating. */
export type RowState = number | "present" | "absent";

/** Records what the API acknowledged, and so which states each row may be in afterwards. */
export class WriteJournal {
  readonly allowedStatesById = new Map<string, RowState[]>();
  /** For each write: `acknowledged`, `connection_lost`, or the status and code of its error. */
  private readonly outcomes: string[] = [];

  getOutcomeCounts() {
    return countValues(this.outcomes);
  }

  /** Waits until `count` more writes have had `outcome`. */
  async waitForOutcomes(outcome: string, count: number) {
    const getCount = () => this.getOutcomeCounts()[outcome] ?? 0;
    const expectedCount = getCount() + count;
    await vi.waitUntil(() => getCount() >= expectedCount, { timeout: 60_000, interval: 5 });
  }

  /** Returns the id of the created row, or undefined unless the write was acknowledged. */
  async recordCreation(request: Promise<HttpResponse>, state: RowState) {
    const id: string | undefined = (await this.recordOutcome(request))?.body.id;
    if (id) this.allowedStatesById.set(id, [state]);
    return id;
  }

  /** A change without an acknowledgement may or may not have been committed. */
  async recordChange(request: Promise<HttpResponse>, id: string, state: RowState) {
    this.allowedStatesById.get(id)?.push(state);
    if (await this.recordOutcome(request)) this.allowedStatesById.set(id, [state]);
  }

  private async recordOutcome(request: Promise<HttpResponse>) {
    try {
      const response = await request;
      const { status, body } = response;
      this.outcomes.push(status < 300 ? "acknowledged" : `${status} ${body?.code}`);
      return status < 300 ? response : undefined;
    } catch (error) {
      // `fetch` reports a network failure as a TypeError, and a timeout as a DOMException.
      this.outcomes.push(error instanceof TypeError ? "connection_lost" : String(error));
      return undefined;
    }
  }
}
