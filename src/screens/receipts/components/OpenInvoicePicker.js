import {useMemo} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {toInvoiceOption} from '../../payments/components/invoiceOption';

export const OpenInvoicePicker = ({
  invoices,
  selectedIds,
  onToggle,
  onClose,
}) => {
  const {t} = useTranslation();
  const options = useMemo(
    () => invoices.map(invoice => toInvoiceOption(t, invoice)),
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
