import {FILING_FREQUENCIES} from '@kaambahi/domain/gst/filing';
import {SegmentedField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

export const FilingFrequencyField = () => {
  const {t} = useTranslation();
  const hasGstin = useFormSelector(form => form.values.gstin !== '');

  return (
    hasGstin && (
      <SegmentedField
        name="filingFrequency"
        label={t('gstReturns.frequency.label')}
        hint={t('gstReturns.frequency.hint')}
        options={FILING_FREQUENCIES.map(value => ({
          value,
          label: t(`gstReturns.frequency.${value}`),
        }))}
      />
    )
  );
};
