export interface SeededRandom {
  /** Returns an integer from min to max, both inclusive. */
  pickInteger(min: number, max: number): number;
  pickBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a string in the format of a version 4 UUID. */
  createId(): string;
}

/** A 32-bit linear congruential generator. Only the high bits of its state are used. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function pickFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function pickInteger(min: number, max: number): number {
    return min + Math.floor(pickFraction() * (max - min + 1));
  }

  function pickHex(digitCount: number): string {
    return pickInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    pickInteger,
    pickBoolean: (probability) => pickFraction() < probability,
    pickItem(items) {
      const item = items[pickInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    createId: () =>
      `${pickHex(8)}-${pickHex(4)}-4${pickHex(3)}-a${pickHex(3)}-${pickHex(6)}${pickHex(6)}`,
  };
}
