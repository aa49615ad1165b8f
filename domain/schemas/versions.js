import {z} from 'zod';

const VERSION_MESSAGE = 'Use the "version" of the record as you last read it.';

export const expectedVersionShape = {
  expectedVersion: z.int(VERSION_MESSAGE).positive(VERSION_MESSAGE).nullish(),
};
