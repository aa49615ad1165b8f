import {hasFinanceRole} from '@kaambahi/domain/roles';
import {createThumbnail} from '../images.js';
import {getComment} from './comments.js';
import {getExpense} from './expenses/reading.js';
import {getMediaUrl, IMAGE_TYPES} from './media.js';
import {requireRecord} from './records.js';

// Finance roles also need the signatures and earlier logos, which documents print.
async function canReadLetterhead({store, orgId, member}, media) {
  const {logoUrl} = await store.organisations.find(orgId);
  return hasFinanceRole(member) || getMediaUrl(media) === logoUrl;
}

/**
 * Maps each table whose rows own files to `canRead(context, media)`, which
 * returns a truthy value if the caller may see the owner, and may throw 404 otherwise.
 */
export const MEDIA_OWNERS = {
  members: ({member}, {ownerId}) => ownerId === member.id,
  organisations: canReadLetterhead,
  documents: ({member}) => hasFinanceRole(member),
  comments: (context, {ownerId}) => getComment(context, {id: ownerId}),
  expenses: (context, {ownerId}) => getExpense(context, {id: ownerId}),
};

export async function getMedia(context, {id}) {
  const media = requireRecord(
    await context.store.media.find(context.orgId, id),
  );
  requireRecord(await MEDIA_OWNERS[media.ownerType](context, media));
  return media;
}

export async function getThumbnail(context, {id}) {
  const {contentType, bytes} = await getMedia(context, {id});
  requireRecord(IMAGE_TYPES.includes(contentType));
  return {contentType: 'image/jpeg', bytes: await createThumbnail(bytes)};
}
