/** A seeded generator (Mulberry32), so that a failing seed can be run again. */
export class Random {
  constructor(private state: number) {}

  /** Returns an integer in 0..`limit` - 1. */
  getInteger(limit: number): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return Math.floor((((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * limit);
  }

  getBoolean(probability: number): boolean {
    return this.getInteger(1_000) < probability * 1_000;
  }

  pickValue<Value>(values: readonly Value[]): Value | undefined {
    return values[this.getInteger(values.length)];
  }

  pickWeighted<Value>(choices: readonly (readonly [weight: number, value: Value])[]): Value {
    return this.pickValue(choices.flatMap(([weight, value]) => Array<Value>(weight).fill(value)))!;
  }

  createId(): string {
    const parts = Array.from({ length: 4 }, () => this.getInteger(2 ** 32).toString(16));
    return parts.map((part) => part.padStart(8, '0')).join('-');
  }
}
