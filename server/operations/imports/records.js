import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {buildRecord} from '../records.js';

/** Stores who imported which file, and returns the import's id. */
export async function recordImport(context, kind, {name = ''}) {
  const record = buildRecord(context, {
    kind,
    fileName: _.truncate(name.replace(/[\p{Cc}\p{Cs}]/gu, ''), {
      length: MAX_NAME_LENGTH,
    }),
    memberId: context.member.id,
    createdAt: context.now,
  });
  await context.store.importedFiles.insert(record);
  return record.id;
}
