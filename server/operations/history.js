import {buildRecord} from './records.js';

/** `details` must hold no member's personal data, because erasure cannot change history rows. */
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
