import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import {importListing} from '@kaambahi/domain/listings/imports';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {buildRecord} from '../records.js';

/** Stores who imported which file, and returns the import's id. */
export async function recordImport(context, {name = ''}, {kind, recordCount}) {
  const record = buildRecord(context, {
    kind,
    recordCount,
    fileName: _.truncate(name.replace(/[\p{Cc}\p{Cs}]/gu, ''), {
      length: MAX_NAME_LENGTH,
    }),
    memberId: context.member.id,
    createdAt: context.now,
  });
  await context.store.importedFiles.insert(record);
  return record.id;
}

export const listImports = ({store, orgId}, query) =>
  fetchPage(importListing, query, filter =>
    store.importedFiles.list(orgId, filter),
  );
