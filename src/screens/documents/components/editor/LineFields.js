import {isForeign} from '@kaambahi/domain/currencies';
import {ZERO_RATE_KINDS} from '@kaambahi/domain/gst/rates';
import {isZeroRated} from '@kaambahi/domain/gst/supply';
import {formatDuration} from '@kaambahi/domain/time/durations';
import _ from 'lodash';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  AmountField,
  DetailRow,
  FieldRow,
  SegmentedField,
  TextField,
} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {GstRateField} from '~screens/fields/GstRateField';
import {sizes, spacing} from '~theme';
import {MonthChips} from './MonthChips';

// Keeps two fields side by side in a card on a 320-point screen.
const MIN_FIELD_WIDTH = 112;

/** A line with `minutes` bills time entries, so its quantity is fixed. */
export const LineFields = memo(({path, minutes, isTaxed, autoFocus}) => {
  const {t} = useTranslation();
  const currency = useFormSelector(form => form.totals.currency);
  // Only a recurring bill's form has one.
  const runDate = useFormSelector(form => form.runDate);
  const isFromCatalogue = useFormSelector(({values}) =>
    Boolean(_.get(values, `${path}.itemId`)),
  );
  const needsZeroRateKind = useFormSelector(
    ({values, totals}) =>
      _.get(values, `${path}.gstRate`) === '0' && !isZeroRated(totals),
  );

  return (
    <>
      <TextField
        name={`${path}.description`}
        preset="multiline"
        label={t('documents.lines.description')}
        autoFocus={autoFocus}
        style={styles.description}
      />
      {runDate && <MonthChips path={path} runDate={runDate} />}
      {minutes ? (
        <DetailRow
          label={t('timeBilling.line.hours')}
          value={formatDuration(minutes)}
        />
      ) : (
        <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
          <TextField
            selectTextOnFocus
            name={`${path}.qty`}
            preset="decimal"
            label={t('documents.lines.quantity')}
          />
          <TextField
            isOptional
            name={`${path}.unit`}
            preset="verbatim"
            label={t('documents.lines.unit')}
          />
        </FieldRow>
      )}
      <AmountField
        name={`${path}.unitPrice`}
        currency={currency}
        hint={
          isFromCatalogue &&
          isForeign({currency}) &&
          t('supplies.cataloguePrice', {currency})
        }
        label={t(minutes ? 'timeBilling.line.rate' : 'documents.lines.price')}
      />
      {isTaxed && (
        <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
          <TextField
            name={`${path}.hsnSac`}
            preset="integer"
            label={t('documents.lines.hsnSac')}
          />
          <GstRateField name={`${path}.gstRate`} />
        </FieldRow>
      )}
      {isTaxed && needsZeroRateKind && (
        <SegmentedField
          name={`${path}.zeroRateKind`}
          label={t('supplies.zeroRateKinds.label')}
          options={ZERO_RATE_KINDS.map(value => ({
            value,
            label: t(`supplies.zeroRateKinds.${value}`),
          }))}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  description: {minHeight: sizes.control + spacing.xl},
});
