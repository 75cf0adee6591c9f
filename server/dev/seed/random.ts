import { v4 as createUuidV4 } from "uuid";

export type Random = {
  /** From 0, inclusive, to 1, exclusive. */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickInstant(from: Date, to: Date): Date;
  createString(alphabet: string, length: number): string;
  createId(): string;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same `seed` gives the same sequence. Not for secrets. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getIndex(length: number): number {
    return Math.floor(getFraction() * length);
  }

  return {
    getFraction,
    pickItem(items) {
      const item = items[getIndex(items.length)];
      if (item === undefined) throw new Error("Cannot pick an item: items is empty");
      return item;
    },
    pickInstant: (from, to) => new Date(from.getTime() + getIndex(to.getTime() - from.getTime())),
    createString: (alphabet, length) =>
      Array.from({ length }, () => alphabet.charAt(getIndex(alphabet.length))).join(""),
    createId: () => createUuidV4({ random: Uint8Array.from({ length: 16 }, () => getIndex(256)) }),
  };
}
