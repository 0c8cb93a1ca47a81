import type { DestinationStream } from "pino";

export class FakeLogDestination implements DestinationStream {
  lines: string[] = [];

  write(line: string): void {
    this.lines.push(line);
  }

  resetState(): void {
    this.lines = [];
  }
}
