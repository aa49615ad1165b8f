import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';

const URL_PREFIX = '/media/';

export const PDF_TYPE = 'application/pdf';
export const IMAGE_TYPES = ['image/png', 'image/jpeg'];
export const MEDIA_TYPES = [...IMAGE_TYPES, PDF_TYPE];

export const getMediaUrl = ({id}) => `${URL_PREFIX}${id}`;

const getMediaId = url => url.slice(URL_PREFIX.length);

export const presentAttachment = media => ({
  url: getMediaUrl(media),
  ..._.pick(media, ['name', 'contentType', 'size']),
});

/** An upload belongs to its uploader until a record takes it. */
export const getUploadOwner = member => ({
  ownerType: 'members',
  ownerId: member.id,
});

/** False for an unused upload, the letterhead's images and a document's own PDF. */
export const isAttachment = ({ownerType}) =>
  !['members', 'organisations', 'documents'].includes(ownerType);

/** Checks no access, so `url` must come from a record that the caller may see. */
export const findMediaByUrl = ({store, orgId}, url) =>
  store.media.find(orgId, getMediaId(url));

/**
 * Gives the caller's upload at `url` to `owner`, which is `{ownerType, ownerId}`
 * with a key of MEDIA_OWNERS. Does nothing if `owner` already has the file. Returns its metadata.
 */
export async function attachMedia(
  context,
  {
    owner,
    url,
    position = 0,
    contentTypes = MEDIA_TYPES,
    refusalCode = 'unknown_attachment',
    convertBytes,
  },
) {
  const {store, orgId, member} = context;
  const media = await store.media.lock(orgId, getMediaId(url));
  if (_.isMatch(media, owner)) {
    return media;
  }
  if (
    !_.isMatch(media, getUploadOwner(member)) ||
    !contentTypes.includes(media.contentType)
  ) {
    throw new Refusal(refusalCode);
  }
  const bytes = await convertBytes?.(
    (await findMediaByUrl(context, url)).bytes,
  );
  await store.media.saveOwner({...media, ...owner, position, bytes});
  return media;
}

/** As `saveAttachments`, for an `owner` that is about to be inserted. */
export async function attachUploads(context, owner, attachments) {
  const files = [];
  for (const [position, {url}] of _.uniqBy(attachments, 'url').entries()) {
    files.push(await attachMedia(context, {owner, url, position}));
  }
  return files.map(presentAttachment);
}

/**
 * Makes `attachments`, a parsed `attachmentsField`, the files of `owner`, and
 * deletes its others. Returns them as the API presents them, new ones last.
 */
export async function saveAttachments(context, owner, attachments) {
  const {store, orgId} = context;
  const urls = _.map(attachments, 'url');
  const storedFiles = await store.media.list(orgId, owner);
  const firstPosition = (_.last(storedFiles)?.position ?? -1) + 1;
  for (const [index, url] of urls.entries()) {
    await attachMedia(context, {owner, url, position: firstPosition + index});
  }
  await store.media.removeMany(
    orgId,
    _.difference(_.map(storedFiles, 'id'), urls.map(getMediaId)),
  );
  return (await store.media.list(orgId, owner)).map(presentAttachment);
}
