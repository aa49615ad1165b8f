import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatUnitQuantity} from '@kaambahi/domain/documents/quantities';
import {formatState} from '@kaambahi/domain/gst/states';
import {formatRupees} from '@kaambahi/domain/money';
import {formatPhone} from '@kaambahi/domain/phone';
import {parseRichText} from '@kaambahi/domain/print/text/html';
import dayjs from 'dayjs';
import _ from 'lodash';

const formatRichText = html =>
  parseRichText(html)
    .map(({spans}) => _.map(spans, 'text').join(''))
    .join('\n');

const formatPercent = rate => `${rate}%`;

// By field name, for values that are not shown as they are stored. Each is `(value, t)`.
const FIELD_FORMATS = {
  amount: formatRupees,
  attachments: files => _.map(files, 'name').join(', '),
  billableFrom: formatDate,
  billingRate: formatRupees,
  billingType: (type, t) => t(`projects.billingTypes.${type}.name`),
  date: formatDate,
  discount: value => (value.endsWith('%') ? value : formatRupees(value)),
  dueDate: formatDate,
  endDate: formatDate,
  frequency: (frequency, t) => t(`recurring.frequencies.${frequency}`),
  fyStartMonth: month =>
    dayjs()
      .month(month - 1)
      .format('MMMM'),
  gstRate: formatPercent,
  hourlyCost: formatRupees,
  hourlyRate: formatRupees,
  introHtml: formatRichText,
  kind: (kind, t) => t(`items.kinds.${kind}.name`),
  memberRates: formatRupees,
  phone: formatPhone,
  placeOfSupply: formatState,
  role: (role, t) => t(`menu.roles.${role}`),
  startDate: formatDate,
  stateCode: formatState,
  status: (status, t) => t(`projects.statuses.${status}`),
  tdsRate: formatPercent,
  unitPrice: formatRupees,
  validUntil: formatDate,
};

export function formatFieldValue(name, value, t) {
  if (_.isBoolean(value)) {
    return t(value ? 'changes.yes' : 'changes.no');
  }
  return FIELD_FORMATS[name]?.(value, t) ?? String(value);
}

export function formatLine(line, t) {
  const details = _.compact([
    `${formatUnitQuantity(line)} × ${formatRupees(line.unitPrice)}`,
    line.gstRate !== '0' && t('documents.lines.gstRate', {rate: line.gstRate}),
    line.hsnSac && t('documents.lines.hsnSacCode', {code: line.hsnSac}),
    line.inTimesheet && t('changes.inTimesheet'),
  ]);
  return `${line.description}\n${details.join(' · ')}`;
}
