/** Returns a linear congruential generator of numbers from 0 (inclusive) to 1 (exclusive). */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function createRandomBytes(length: number, seed = 1): Uint8Array<ArrayBuffer> {
  const getRandom = createRandomGenerator(seed);
  return new Uint8Array(length).map(() => getRandom() * 256);
}
