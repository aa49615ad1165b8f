import {buildRecord} from './records.js';

/** `details` must hold no personal data, because history rows are immutable. */
export const recordHistory = (context, recordId, action, details = {}) =>
  context.store.history.insert(
    buildRecord(context, {
      recordId,
      action,
      details,
      memberId: context.member?.id ?? null,
      createdAt: context.now,
    }),
  );
