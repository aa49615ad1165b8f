import {applyFrequency} from '@kaambahi/domain/gst/filing';
import {buildGstr1} from '@kaambahi/domain/gst/gstr1/index';
import {buildGstr3b, toGstr3bJson} from '@kaambahi/domain/gst/gstr3b';
import {loadFiler, loadPeriodRecords} from './records.js';

/** A quarterly filer's months add up to their quarter, so each gives that month's tax to pay. */
export async function getGstr3b(context, {period}) {
  const filer = await loadFiler(context);
  const records = await loadPeriodRecords(
    context,
    filer,
    applyFrequency(period, filer),
  );
  return toGstr3bJson(buildGstr3b(buildGstr1(records)));
}
