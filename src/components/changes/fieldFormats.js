import {COUNTRY_NAMES} from '@kaambahi/domain/countries';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatUnitQuantity} from '@kaambahi/domain/documents/quantities';
import {getZeroRateKind} from '@kaambahi/domain/gst/rates';
import {formatState} from '@kaambahi/domain/gst/states';
import {formatMoney, formatRupees} from '@kaambahi/domain/money';
import {formatPhone} from '@kaambahi/domain/phone';
import {parseRichText} from '@kaambahi/domain/print/text/html';
import {formatEmailList} from '@kaambahi/domain/schemas/emailList';
import dayjs from 'dayjs';
import _ from 'lodash';

const formatRichText = html =>
  parseRichText(html)
    .map(({spans}) => _.map(spans, 'text').join(''))
    .join('\n');

const formatPercent = rate => `${rate}%`;

const formatPrice = (amount, t, currency) => formatMoney(amount, currency);

// By field name, for values that are not shown as they are stored. Each is `(value, t, currency)`.
const FIELD_FORMATS = {
  amount: formatRupees,
  attachments: files => _.map(files, 'name').join(', '),
  billableFrom: formatDate,
  billingRate: formatRupees,
  billingType: (type, t) => t(`projects.billingTypes.${type}.name`),
  ccEmails: formatEmailList,
  country: country => COUNTRY_NAMES[country],
  date: formatDate,
  discount: (value, t, currency) =>
    value.endsWith('%') ? value : formatMoney(value, currency),
  dueDate: formatDate,
  eInvoiceFrom: formatDate,
  endDate: formatDate,
  filingFrequency: (frequency, t) => t(`gstReturns.frequency.${frequency}`),
  frequency: (frequency, t) => t(`recurring.frequencies.${frequency}`),
  fyStartMonth: month =>
    dayjs()
      .month(month - 1)
      .format('MMMM'),
  gstCategory: (category, t) => t(`clients.categories.${category}`),
  gstRate: formatPercent,
  hourlyCost: formatRupees,
  hourlyRate: formatPrice,
  introHtml: formatRichText,
  kind: (kind, t) => t(`items.kinds.${kind}.name`),
  memberRates: formatPrice,
  phone: formatPhone,
  placeOfSupply: formatState,
  role: (role, t) => t(`menu.roles.${role}`),
  stages: stages =>
    stages.map(({name, percent}) => `${name}: ${percent}%`).join('\n'),
  startDate: formatDate,
  stateCode: formatState,
  status: (status, t) => t(`projects.statuses.${status}`),
  taxOption: (option, t) => t(`supplies.options.${option}.name`),
  tdsRate: formatPercent,
  unitPrice: formatPrice,
  validUntil: formatDate,
};

export function formatFieldValue(name, value, t, currency) {
  if (_.isBoolean(value)) {
    return t(value ? 'changes.yes' : 'changes.no');
  }
  return FIELD_FORMATS[name]?.(value, t, currency) ?? String(value);
}

export function formatLine(line, t, currency) {
  const details = _.compact([
    `${formatUnitQuantity(line)} × ${formatMoney(line.unitPrice, currency)}`,
    line.gstRate !== '0' && t('documents.lines.gstRate', {rate: line.gstRate}),
    getZeroRateKind(line) !== 'nil' &&
      t(`supplies.zeroRateKinds.${line.zeroRateKind}`),
    line.hsnSac && t('documents.lines.hsnSacCode', {code: line.hsnSac}),
    line.inTimesheet && t('changes.inTimesheet'),
  ]);
  return `${line.description}\n${details.join(' · ')}`;
}
