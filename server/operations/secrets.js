import {hash, randomBytes} from 'node:crypto';

export const generateSecret = () => randomBytes(24).toString('base64url');

export const calculateHash = data => hash('sha256', data, 'base64url');
