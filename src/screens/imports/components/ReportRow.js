import {COUNTRY_NAMES} from '@kaambahi/domain/countries';
import {STATE_NAMES} from '@kaambahi/domain/gst/states';
import {formatMoney, formatRupees, negateMoney} from '@kaambahi/domain/money';
import {formatPhone} from '@kaambahi/domain/phone';
import _ from 'lodash';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NoteRow} from './NoteRow';

const VALUE_FORMATTERS = {
  stateCode: code => STATE_NAMES[code],
  country: code => COUNTRY_NAMES[code],
  gstCategory: (category, t) => t(`imports.values.${category}`),
  phone: phone => formatPhone(phone),
  unitPrice: price => formatRupees(price),
  gstRate: rate => `${rate}%`,
  archived: (isArchived, t) =>
    t(`imports.values.${isArchived ? 'inactive' : 'active'}`),
  active: (isActive, t) =>
    t(`imports.values.${isActive ? 'active' : 'inactive'}`),
};

function formatChange({field, from, to}, t) {
  const formatValue = VALUE_FORMATTERS[field] ?? String;
  const values = {field: t(`imports.fields.${field}`), to: formatValue(to, t)};
  return (from ?? '') === ''
    ? t('imports.addition', values)
    : t('imports.change', {...values, from: formatValue(from, t)});
}

export const ReportRow = ({action, entry}) => {
  const {t} = useTranslation();
  const {
    row,
    name,
    number,
    balance,
    creditAmount,
    currency,
    changes = [],
    sharesGstinWith,
    message,
  } = entry;
  const rowLabel = _.compact([t('imports.row', {row}), number]).join(' · ');
  if (message) {
    const tone = action === 'refused' ? 'danger' : undefined;
    return <NoteRow title={rowLabel} note={message} tone={tone} />;
  }
  const amount = creditAmount ? negateMoney(creditAmount) : balance;
  const notes = _.compact([
    ...changes.map(change => formatChange(change, t)),
    sharesGstinWith && t('imports.sharesGstin', {name: sharesGstinWith}),
  ]);
  if (notes.length === 0) {
    return (
      <ListRow
        title={name}
        amount={amount}
        currency={currency}
        subtitle={rowLabel}
      />
    );
  }
  const heading = amount
    ? `${rowLabel} · ${formatMoney(amount, currency)}`
    : rowLabel;
  return <NoteRow title={name} note={[heading, ...notes].join('\n')} />;
};
