import {isForeign} from '@kaambahi/domain/currencies';
import {
  BILLING_TYPES,
  billsHours,
  isRetainer,
} from '@kaambahi/domain/projects/billingTypes';
import {useState} from 'react';
import {AmountField, SelectField, TextField} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';

/** A field that the type does not use stays in view while it has an error. */
export const BillingFields = ({isSaved = false}) => {
  const {t} = useTranslation();
  const {values, errors} = useFormContext();
  // A rate that was set earlier blocks a change of currency, so it must be possible to clear it.
  const [hadRate] = useState(isSaved && values.hourlyRate !== '');
  const {client} = useClient(values.clientId);
  const context = values.billingType;
  const hintContext =
    client && isForeign(client) && !isRetainer(values) ? 'foreign' : context;

  return (
    <>
      <SelectField
        name="billingType"
        label={t('projects.fields.billingType')}
        hint={t(`projects.billingTypes.${values.billingType}.description`)}
        options={BILLING_TYPES.map(value => ({
          value,
          label: t(`projects.billingTypes.${value}.name`),
          description: t(`projects.billingTypes.${value}.description`),
        }))}
      />
      {(isRetainer(values) || errors.includedHours) && (
        <TextField
          name="includedHours"
          label={t('projects.fields.includedHours')}
          preset="decimal"
          suffix={t('projects.hoursSuffix')}
        />
      )}
      {(billsHours(values) || errors.hourlyRate || hadRate) && (
        <AmountField
          isOptional
          name="hourlyRate"
          currency={client?.currency}
          label={t('projects.fields.hourlyRate', {context})}
          hint={t('projects.hints.hourlyRate', {context: hintContext})}
        />
      )}
    </>
  );
};
