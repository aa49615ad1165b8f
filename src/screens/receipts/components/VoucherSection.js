import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {formatState} from '@kaambahi/domain/gst/states';
import {isTaxBorne} from '@kaambahi/domain/gst/supply';
import {getGrossAmount} from '@kaambahi/domain/ledger/advances';
import {formatMoney, formatRupees} from '@kaambahi/domain/money';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {DetailRow, Section} from '~components';
import {SupplyRow} from '~components/content/SupplyRow';
import {useTranslation} from '~context/TranslationContext';

/** The value and tax within an advance's gross. */
export const AdvanceTaxRows = ({advance}) => {
  const {t} = useTranslation();

  return (
    <>
      <DetailRow
        label={t('receipts.advance.value')}
        value={formatMoney(advance.taxable, advance.currency)}
      />
      {listTaxCharges({...advance, taxSummary: [advance]}).map(
        ({name, rate, amount}) => (
          <DetailRow
            key={name}
            label={`${name} ${rate}%`}
            value={formatMoney(amount, advance.currency)}
          />
        ),
      )}
      <DetailRow
        isStrong
        label={t('receipts.advance.gross')}
        value={formatMoney(getGrossAmount(advance), advance.currency)}
      />
      {isTaxBorne(advance) && advance.inr && (
        <DetailRow
          label={t('supplies.unbilled.igst_borne', {
            name: 'IGST',
            rate: advance.gstRate,
          })}
          value={formatRupees(advance.inr.igst)}
        />
      )}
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
          <SupplyRow supply={voucher} />
          <AdvanceTaxRows advance={voucher} />
        </>
      )}
    </Section>
  ) : null;
};
