import {addMinutes} from '@kaambahi/domain/calendar';
import {MEGABYTE} from '@kaambahi/domain/limits';
import {assertUploadSize} from '@kaambahi/domain/media';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {filetypemime} from 'magic-bytes.js';
import sanitizeFileName from 'sanitize-filename';
import {normaliseImage} from '../images.js';
import {
  getUploadOwner,
  isAttachment,
  MEDIA_TYPES,
  PDF_TYPE,
  presentAttachment,
} from './media.js';
import {buildRecord} from './records.js';

const DEFAULT_STORAGE_LIMIT_MB = 5000;
// An upload is attached to its record by a second request.
const GRACE_PERIOD_MINUTES = 24 * 60;
// At up to 4 bytes a character, a name then fits the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 60;

const EXTENSIONS_BY_TYPE = {
  'image/png': 'png',
  'image/jpeg': 'jpg',
  [PDF_TYPE]: 'pdf',
};

/** Returns a name that is safe in any file system, with the extension of `contentType`. */
function buildFileName(name, contentType) {
  const baseName = sanitizeFileName(name).replace(
    /\.(png|jpe?g|heic|pdf)$/i,
    '',
  );
  const shortName = _.truncate(baseName, {
    length: MAX_BASE_NAME_LENGTH,
    omission: '…',
  });
  return `${shortName || 'file'}.${EXTENSIONS_BY_TYPE[contentType]}`;
}

const prepareImage = bytes =>
  normaliseImage(bytes).catch(cause => {
    throw new Refusal('unreadable_image', {}, {cause});
  });

export async function getStorageUsage({store, orgId, settings}) {
  const {storageLimitMb = DEFAULT_STORAGE_LIMIT_MB} = settings;
  const sums = await store.media.sumSizesByOwnerType(orgId);
  return {
    limitBytes: storageLimitMb * MEGABYTE,
    usedBytes: _.sumBy(sums, 'size'),
    attachmentBytes: _.sumBy(sums.filter(isAttachment), 'size'),
  };
}

async function assertFreeStorage(context, size) {
  await context.store.media.lockStorage(context.orgId);
  const {usedBytes, limitBytes} = await getStorageUsage(context);
  if (usedBytes + size > limitBytes) {
    throw new Refusal('storage_limit_reached', {
      megabytes: limitBytes / MEGABYTE,
    });
  }
}

export async function uploadMedia(context, {file, name = file.name}) {
  const [contentType] = filetypemime(file.bytes);
  if (!MEDIA_TYPES.includes(contentType)) {
    throw new Refusal('unsupported_media');
  }
  assertUploadSize(contentType, file.bytes.length);
  const bytes =
    contentType === PDF_TYPE ? file.bytes : await prepareImage(file.bytes);
  const media = buildRecord(context, {
    ...getUploadOwner(context.member),
    name: buildFileName(name, contentType),
    contentType,
    bytes,
    size: bytes.length,
    createdAt: context.now,
  });
  await assertFreeStorage(context, media.size);
  await context.store.media.insert(media);
  return presentAttachment(media);
}

export const removeUnusedMedia = ({store, now}) =>
  store.media.removeUnused(addMinutes(now, -GRACE_PERIOD_MINUTES));
