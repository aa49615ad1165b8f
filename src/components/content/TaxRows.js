import {getStateTaxLabel} from '@kaambahi/domain/gst/states';
import {formatRupees} from '@kaambahi/domain/money';
import {DetailRow, Divider} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';

export const TaxRows = ({amounts}) => {
  const {t} = useTranslation();
  const {stateCode} = useOrganisation();
  const labels = {
    taxable: t('gstReturns.amounts.taxable'),
    igst: t('gstReturns.amounts.igst'),
    cgst: t('gstReturns.amounts.cgst'),
    sgst: getStateTaxLabel(stateCode),
  };

  return (
    <>
      {Object.entries(labels).map(([field, label]) => (
        <DetailRow
          key={field}
          label={label}
          value={formatRupees(amounts[field])}
        />
      ))}
      <Divider />
      <DetailRow
        isStrong
        label={t('gstReturns.amounts.tax')}
        value={formatRupees(amounts.tax)}
      />
    </>
  );
};
