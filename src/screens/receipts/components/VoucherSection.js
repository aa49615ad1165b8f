import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {formatState} from '@kaambahi/domain/gst/states';
import {getGrossAmount} from '@kaambahi/domain/ledger/advances';
import {formatRupees} from '@kaambahi/domain/money';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {DetailRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** The value and tax within an advance's gross. */
export const AdvanceTaxRows = ({advance}) => {
  const {t} = useTranslation();

  return (
    <>
      <DetailRow
        label={t('receipts.advance.value')}
        value={formatRupees(advance.taxable)}
      />
      {listTaxCharges({...advance, taxSummary: [advance]}).map(
        ({name, rate, amount}) => (
          <DetailRow
            key={name}
            label={`${name} ${rate}%`}
            value={formatRupees(amount)}
          />
        ),
      )}
      <DetailRow
        isStrong
        label={t('receipts.advance.gross')}
        value={formatRupees(getGrossAmount(advance))}
      />
    </>
  );
};

export const VoucherSection = ({voucher}) => {
  const {t} = useTranslation();

  return isTaxed(voucher) || voucher.description ? (
    <Section title={t('receipts.advance.voucher')}>
      <DetailRow
        label={t('receipts.advance.description')}
        value={voucher.description}
      />
      {isTaxed(voucher) && (
        <>
          <DetailRow
            label={t('receipts.advance.placeOfSupply')}
            value={formatState(voucher.placeOfSupply)}
          />
          <AdvanceTaxRows advance={voucher} />
        </>
      )}
    </Section>
  ) : null;
};
