import {MAX_IMAGE_BYTES, MAX_UPLOAD_BYTES, MEGABYTE} from './limits.js';
import {Refusal} from './refusals/index.js';

export const isImageType = contentType => contentType.startsWith('image/');

export function assertUploadSize(contentType, size) {
  const maxSize = isImageType(contentType) ? MAX_IMAGE_BYTES : MAX_UPLOAD_BYTES;
  if (size > maxSize) {
    throw new Refusal('request_too_large', {megabytes: maxSize / MEGABYTE});
  }
}

export const formatFileSize = size =>
  size < MEGABYTE
    ? `${Math.ceil(size / 1024)} KB`
    : `${(size / MEGABYTE).toFixed(1)} MB`;
