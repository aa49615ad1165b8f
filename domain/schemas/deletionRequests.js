import {z} from 'zod';
import {idField} from './fields.js';

/** Only a missing `memberId` means the caller: a blank one must not delete them by accident. */
export const deletionRequestSchema = z.object({
  id: idField.optional(),
  memberId: idField.optional(),
});
