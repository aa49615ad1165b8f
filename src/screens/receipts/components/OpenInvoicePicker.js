import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {useMemo} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const OpenInvoicePicker = ({
  invoices,
  selectedIds,
  onToggle,
  onClose,
}) => {
  const {t} = useTranslation();
  const options = useMemo(
    () =>
      invoices.map(({id, number, date, balance}) => ({
        value: id,
        label: number,
        description: t('receipts.invoiceSummary', {
          date: formatDate(date),
          balance: formatRupees(balance),
        }),
      })),
    [invoices, t],
  );

  return (
    <PickerSheet
      isMultiple
      title={t('receipts.pickerTitle')}
      options={options}
      selectedValues={selectedIds}
      emptyMessage={t('receipts.empty', {count: 0})}
      onSelect={onToggle}
      onClose={onClose}
    />
  );
};
