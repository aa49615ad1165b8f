import _ from 'lodash';
import {useMemo} from 'react';
import {SelectControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useFormField} from '~hooks/forms/useFormField';
import {useOrganisation} from '~hooks/useSession';

/** Offers the organisation's rates, and the current value if it is no longer one of them. */
export const GstRateField = ({name, onChange, ...controlProps}) => {
  const {t} = useTranslation();
  const {taxRates} = useOrganisation();
  const field = useFormField(name, onChange);
  const options = useMemo(() => {
    const rates = _.union(taxRates, _.compact([field.value]));
    return _.sortBy(rates, Number).map(rate => ({
      value: rate,
      label: `${rate}%`,
    }));
  }, [taxRates, field.value]);

  return (
    <SelectControl
      label={t('items.fields.gstRate')}
      options={options}
      {...controlProps}
      {...field}
    />
  );
};
