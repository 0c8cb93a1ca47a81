import { createHash } from "node:crypto";

/** Gives the same sequence for the same `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** From 0 inclusive to 1 exclusive. */
  private drawFraction() {
    const digest = createHash("sha256")
      .update(`${this.seed}:${this.drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number) {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]) {
    return items[Math.floor(this.drawFraction() * items.length)] as Item;
  }
}
