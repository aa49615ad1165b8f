import {getExportFileName} from '@kaambahi/domain/organisation/dataExport';
import {makeZip} from 'client-zip';
import {isAttachment} from '../media.js';

async function* readZipEntries({store, orgId}, files) {
  for (const {id, ownerType, ownerId, position, name, createdAt} of files) {
    // Null if the file was deleted during the download.
    const media = await store.media.find(orgId, id);
    if (media) {
      yield {
        name: `${ownerType}/${ownerId}/${position + 1}-${name}`,
        lastModified: createdAt,
        input: media.bytes,
      };
    }
  }
}

/** Returns a file for `sendStream`. It uses client-zip, because fflate writes no archive over 4 GB. */
export async function exportAttachments(context) {
  const files = await context.store.media.list(context.orgId, {});
  return {
    name: getExportFileName(context.today, 'attachments'),
    contentType: 'application/zip',
    streamChunks: writeChunks =>
      writeChunks(makeZip(readZipEntries(context, files.filter(isAttachment)))),
  };
}
