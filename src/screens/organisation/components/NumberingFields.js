import dayjs from 'dayjs';
import _ from 'lodash';
import {FieldRow, SelectField, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const PREFIX_FIELD_WIDTH = 110;

const MONTH_OPTIONS = _.range(12).map(index => ({
  value: index + 1,
  label: dayjs().month(index).format('MMMM'),
}));

export const FinancialYearField = ({isFixed}) => {
  const {t} = useTranslation();

  return (
    <SelectField
      name="fyStartMonth"
      label={t('organisation.fields.fyStartMonth')}
      hint={t(
        isFixed
          ? 'organisation.hints.fyStartMonthFixed'
          : 'organisation.hints.fyStartMonth',
      )}
      options={MONTH_OPTIONS}
      isDisabled={isFixed}
    />
  );
};

export const PrefixField = ({name}) => {
  const {t} = useTranslation();

  return (
    <TextField
      name={name}
      label={t(`organisation.fields.${name}`)}
      preset="uppercase"
    />
  );
};

export const TermsDaysField = () => {
  const {t} = useTranslation();

  return (
    <TextField
      name="termsDays"
      label={t('organisation.fields.termsDays')}
      hint={t('organisation.hints.termsDays')}
      preset="integer"
      suffix={t('organisation.days')}
    />
  );
};

export const NumberingFields = () => (
  <>
    <FinancialYearField />
    <FieldRow minFieldWidth={PREFIX_FIELD_WIDTH}>
      <PrefixField name="invoicePrefix" />
      <PrefixField name="quotePrefix" />
    </FieldRow>
    <TermsDaysField />
  </>
);
