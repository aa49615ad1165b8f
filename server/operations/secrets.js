import {createHash, randomBytes} from 'node:crypto';

export const generateSecret = () => randomBytes(24).toString('base64url');

export const calculateHash = data =>
  createHash('sha256').update(data).digest('base64url');
