import {z} from 'zod';

const VERSION_MESSAGE = 'Use the "version" of the record as you last read it.';

const versionField = z.int(VERSION_MESSAGE).positive(VERSION_MESSAGE);

export const expectedVersionShape = {expectedVersion: versionField.nullish()};

/** For a DELETE, whose body a proxy may drop. */
export const expectedVersionQuery = z.object({
  expectedVersion: z.preprocess(Number, versionField).optional(),
});
