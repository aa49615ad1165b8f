import {buildRecord} from '../records.js';

/** Adds a history row for each of `records`, in one statement. */
export const recordBatchHistory = (context, records, action, getDetails) =>
  context.store.imports.insertHistory(
    records.map(record =>
      buildRecord(context, {
        recordId: record.id,
        action,
        details: getDetails(record),
        memberId: context.member.id,
        createdAt: context.now,
      }),
    ),
  );
