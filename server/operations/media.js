import {MAX_IMAGE_BYTES, MEGABYTE} from '@kaambahi/domain/limits';
import {isPrintableImage} from '@kaambahi/domain/print/image';
import {optimiseLogo} from '@kaambahi/domain/print/logo';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {filetypemime} from 'magic-bytes.js';
import {buildRecord, requireRecord} from './records.js';

const URL_PREFIX = '/media/';

export const PDF_TYPE = 'application/pdf';
export const IMAGE_TYPES = ['image/png', 'image/jpeg'];

async function prepareLogo(bytes) {
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new Refusal('request_too_large', {
      megabytes: MAX_IMAGE_BYTES / MEGABYTE,
    });
  }
  if (!(await isPrintableImage(bytes))) {
    throw new Refusal('unreadable_image');
  }
  return Buffer.from(await optimiseLogo(bytes));
}

export async function uploadMedia(context, {file: {bytes}}) {
  const [contentType] = filetypemime(bytes);
  const isImage = IMAGE_TYPES.includes(contentType);
  if (!isImage && contentType !== PDF_TYPE) {
    throw new Refusal('unsupported_media');
  }
  const media = buildRecord(context, {
    contentType,
    bytes: isImage ? await prepareLogo(bytes) : bytes,
    createdAt: context.now,
  });
  await context.store.media.insert(media);
  return {url: `${URL_PREFIX}${media.id}`};
}

export async function getMedia({store, orgId, member}, {id}) {
  const {contentType, bytes} = requireRecord(await store.media.find(orgId, id));
  if (contentType === PDF_TYPE && !hasFinanceRole(member)) {
    throw new Refusal('not_found');
  }
  return {contentType, bytes};
}

export const findMediaByUrl = ({store, orgId}, url) =>
  store.media.find(orgId, url.slice(URL_PREFIX.length));
