import {calculateHash} from '../../operations/secrets.js';

// 48 bits suffice, because a digest is compared only with the previous one of the same data.
const DIGEST_LENGTH = 8;

export const calculateDigest = json =>
  calculateHash(json).slice(0, DIGEST_LENGTH);
