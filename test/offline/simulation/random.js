import {createHash} from 'node:crypto';

/** Returns a pseudo-random generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let callCount = 0;

  function generateFraction() {
    callCount += 1;
    const digest = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  return {
    nextBoolean: probability => generateFraction() < probability,
    pickItem: items => items[Math.floor(generateFraction() * items.length)],
  };
}
