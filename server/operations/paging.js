import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  dateField,
  idField,
  instantField,
  noteField,
} from '@kaambahi/domain/schemas/fields';
import _ from 'lodash';
import {z} from 'zod';

// Every field that a listing may sort by.
const SORT_FIELDS = {
  id: idField,
  name: noteField,
  date: dateField,
  startDate: dateField,
  memberId: idField,
  createdAt: instantField,
  order: z.number(),
  balanceDueInr: z.string().regex(/^\d{1,20}\.\d\d$/),
};

const encodeCursor = (record, sortFields) =>
  Buffer.from(JSON.stringify(_.pick(record, sortFields))).toString('base64url');

/** Returns the cursor that continues any list after `record`, and the fields that place it there. */
export function getPositionAfter(record) {
  const sortFields = Object.keys(SORT_FIELDS);
  return {
    next: encodeCursor(record, sortFields),
    lastRecord: _.pick(record, sortFields),
  };
}

function decodeCursor(text, sortFields) {
  const cursor = _.attempt(
    JSON.parse,
    Buffer.from(text, 'base64url').toString(),
  );
  const {data} = z.object(_.pick(SORT_FIELDS, sortFields)).safeParse(cursor);
  if (!data) {
    throw new Refusal('invalid_cursor');
  }
  return data;
}

/**
 * Returns `{items, next}`. `listRecords` receives `query`, with `after` decoded
 * to the sort fields of the previous page's last record.
 */
export async function fetchPage({sortFields}, query, listRecords) {
  const after = query.after && decodeCursor(query.after, sortFields);
  // One extra record shows whether another page follows.
  const records = await listRecords({...query, after, limit: query.limit + 1});
  const items = records.slice(0, query.limit);
  const next =
    records.length > query.limit
      ? encodeCursor(items.at(-1), sortFields)
      : null;
  return {items, next};
}
