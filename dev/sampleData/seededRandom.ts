export interface SeededRandom {
  /** Returns an integer from `minimum` to `maximum`, both included. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. `seed` is a positive integer. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function getInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError("items must not be empty");
      }
      return item;
    },
  };
}
