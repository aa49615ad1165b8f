import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow, TextField} from '~components';
import {GstRateField} from '~screens/items/components/GstRateField';

// Keeps two fields side by side in a card on a 320-point screen.
const MIN_FIELD_WIDTH = 112;

export const LineFields = memo(({path, isTaxed, autoFocus}) => {
  const {t} = useTranslation();

  return (
    <>
      <TextField
        name={`${path}.description`}
        preset="multiline"
        label={t('documents.lines.description')}
        autoFocus={autoFocus}
      />
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
        <TextField
          selectTextOnFocus
          name={`${path}.qty`}
          preset="decimal"
          label={t('documents.lines.quantity')}
        />
        <TextField
          selectTextOnFocus
          name={`${path}.unitPrice`}
          preset="decimal"
          prefix="₹"
          label={t('documents.lines.price')}
        />
      </FieldRow>
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
        <TextField
          name={`${path}.unit`}
          preset="verbatim"
          label={t('documents.lines.unit')}
          placeholder={t('common.form.optional')}
        />
        {isTaxed && (
          <TextField
            name={`${path}.hsnSac`}
            preset="integer"
            label={t('documents.lines.hsnSac')}
          />
        )}
        {isTaxed && <GstRateField name={`${path}.gstRate`} />}
      </FieldRow>
    </>
  );
});
