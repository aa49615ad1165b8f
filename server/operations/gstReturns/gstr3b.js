import {applyFrequency} from '@kaambahi/domain/gst/filing';
import {loadFiler, loadPeriodRecords} from './records.js';
import {runReturnTask} from './tasks.js';

/** A quarterly filer's months add up to their quarter, so each gives that month's tax to pay. */
export async function getGstr3b(context, {period}) {
  const filer = await loadFiler(context);
  const records = await loadPeriodRecords(
    context,
    filer,
    applyFrequency(period, filer),
  );
  return runReturnTask(context, 'buildGstr3bJson', records);
}
