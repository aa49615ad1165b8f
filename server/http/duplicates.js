import {Refusal} from '@kaambahi/domain/refusals/index';

async function findCreatedRecord(context, route, {id}) {
  try {
    return await route.getCreated(context, {id});
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/**
 * Returns the error to answer a failed create with. If its `id` is already saved, the request was
 * a retry, and that explains the refusal better than the rule that its first copy made it break.
 */
export async function explainCreateFailure(context, {route, input, error}) {
  const record =
    route.getCreated &&
    input.id &&
    error.status < 500 &&
    (await findCreatedRecord(context, route, input));
  return record ? new Refusal('duplicate_record', {record}) : error;
}
