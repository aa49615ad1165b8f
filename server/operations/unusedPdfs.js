import {addMinutes} from '@kaambahi/domain/calendar';

// An upload is attached to its document by a second request.
const GRACE_PERIOD_MINUTES = 24 * 60;

/** Removes the uploaded PDFs that no document's `pdfUrl` refers to. */
export const removeUnusedPdfs = ({store, now}) =>
  store.media.removeUnusedPdfs(addMinutes(now, -GRACE_PERIOD_MINUTES));
