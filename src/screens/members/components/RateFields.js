import {memberSchema} from '@kaambahi/domain/schemas/members';
import {AmountField, DateField, Section} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** `member` is undefined for an invitation. */
export const RateFields = ({member}) => {
  const {t} = useTranslation();
  const {values} = useFormContext();
  const hasHadCost = Boolean(member?.hourlyCost || member?.earlierCosts.length);
  const isCostChanged =
    memberSchema.shape.hourlyCost.safeParse(values.hourlyCost).data !==
    member?.hourlyCost;
  const showsDate =
    hasHadCost && (isCostChanged || values.hourlyCostFrom !== null);

  return (
    <Section title={t('members.rates')}>
      <AmountField
        isOptional
        name="billingRate"
        label={t('members.fields.billingRate')}
        hint={t('members.hints.billingRate')}
      />
      <AmountField
        isOptional
        name="hourlyCost"
        label={t('members.fields.hourlyCost')}
        hint={t('members.hints.hourlyCost')}
      />
      {showsDate && (
        <DateField
          isClearable
          name="hourlyCostFrom"
          label={t('members.fields.hourlyCostFrom')}
          placeholder={t('members.today')}
          hint={t('members.hints.hourlyCostFrom')}
        />
      )}
    </Section>
  );
};
