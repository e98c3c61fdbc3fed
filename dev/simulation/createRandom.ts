const MODULUS = 2 ** 31 - 1;

/** Returns a repeatable source of numbers from 0 to 1 (Park-Miller). `seed` is 1 or more. */
export function createRandom(seed = 20270111): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
