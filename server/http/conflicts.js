import {Refusal} from '@kaambahi/domain/refusals/index';
import {pickVisibleFields} from './fields/visibility.js';

async function findCreatedRecord(context, route, input) {
  try {
    return await route.getCreated(context, input);
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** Returns the error to answer a failed write with. A conflict carries the saved `record`. */
export async function explainWriteFailure(context, {route, input, error}) {
  const buildConflict = (code, record) =>
    new Refusal(code, {
      record: pickVisibleFields(route, context.member, record),
    });

  if (error.code === 'record_changed') {
    return buildConflict(error.code, await route.getCurrent(context, input));
  }
  // A saved `id` shows a retry, which explains the refusal better than the rule that its first
  // copy made it break.
  const record =
    route.getCreated &&
    input.id &&
    error.status < 500 &&
    (await findCreatedRecord(context, route, input));
  return record ? buildConflict('duplicate_record', record) : error;
}
