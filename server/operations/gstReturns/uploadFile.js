import {assertUploadable} from '@kaambahi/domain/gst/gstr1/uploadChecks';
import {toUploadJson} from '@kaambahi/domain/gst/gstr1/uploadJson';
import {getReturnFileName} from '@kaambahi/domain/gst/periods';
import {Refusal} from '@kaambahi/domain/refusals/index';

const MAX_UPLOAD_BYTES = 5_000_000;

/** Returns a file for `sendFile`, or refuses a `gstr1` that the portal would. */
export function buildUploadFile(gstr1) {
  assertUploadable(gstr1);
  const bytes = Buffer.from(JSON.stringify(toUploadJson(gstr1)));
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw new Refusal('return_too_large');
  }
  return {
    name: getReturnFileName(gstr1.period, 'json'),
    contentType: 'application/json',
    bytes,
  };
}
