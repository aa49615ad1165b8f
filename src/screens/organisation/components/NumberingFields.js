import dayjs from 'dayjs';
import _ from 'lodash';
import {useTranslation} from 'react-i18next';
import {FieldRow, SelectField, TextField} from '~components';

const PREFIX_FIELD_WIDTH = 110;

const MONTH_OPTIONS = _.range(12).map(index => ({
  value: index + 1,
  label: dayjs().month(index).format('MMMM'),
}));

export const NumberingFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <SelectField
        name="fyStartMonth"
        label={t('organisation.fields.fyStartMonth')}
        hint={t('organisation.hints.fyStartMonth')}
        options={MONTH_OPTIONS}
      />
      <FieldRow minFieldWidth={PREFIX_FIELD_WIDTH}>
        <TextField
          name="invoicePrefix"
          label={t('organisation.fields.invoicePrefix')}
          preset="uppercase"
        />
        <TextField
          name="quotePrefix"
          label={t('organisation.fields.quotePrefix')}
          preset="uppercase"
        />
      </FieldRow>
      <TextField
        name="termsDays"
        label={t('organisation.fields.termsDays')}
        hint={t('organisation.hints.termsDays')}
        preset="integer"
        suffix={t('organisation.days')}
      />
    </>
  );
};
