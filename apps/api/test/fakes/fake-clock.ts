import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";
import type { Clock } from "../../src/adapters/clock.js";

/** Monday 11 January 2027 (dayOfWeek 2), 12:00 in Cairo. */
const DEFAULT_TIME = "2027-01-11T10:00:00Z";

export class FakeClock implements Clock {
  private currentTime = new Date(DEFAULT_TIME);

  getCurrentTime(): Date {
    return new Date(this.currentTime);
  }

  setTime(time: Date | string): void {
    this.currentTime = new Date(time);
  }

  advanceTime(duration: Duration): void {
    this.currentTime = new Date(this.currentTime.getTime() + milliseconds(duration));
  }

  resetState(): void {
    this.setTime(DEFAULT_TIME);
  }
}
