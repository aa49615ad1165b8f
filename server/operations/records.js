import {addFields} from '@kaambahi/domain/objects';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {v7 as uuidv7} from 'uuid';

/** Version 7 ids sort by creation time, which breaks ties in lists. */
export const createId = () => uuidv7();

/** Adds the caller's organisation, and an id unless `fields` brings one. */
export const buildRecord = ({orgId}, fields) =>
  addFields(fields, {id: fields.id ?? createId(), orgId});

export function requireRecord(record, refusalCode = 'not_found') {
  if (!record) {
    throw new Refusal(refusalCode);
  }
  return record;
}
