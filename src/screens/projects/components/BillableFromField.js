import {getMonthRange} from '@kaambahi/domain/calendar';
import {
  billsHours,
  uncoversHours,
} from '@kaambahi/domain/projects/billingTypes';
import {includedHoursField} from '@kaambahi/domain/schemas/projects';
import {useEffect, useRef} from 'react';
import {DateField} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';

/** Proposes the start of this month when an edit would offer hours that a price or a fee has covered. */
export const BillableFromField = ({project}) => {
  const {t} = useTranslation();
  const {values, setValue} = useFormContext();
  const monthStart = getMonthRange(useToday()).from;
  const isUncovering =
    project.loggedMinutes > 0 &&
    uncoversHours(project, {
      billingType: values.billingType,
      includedHours:
        includedHoursField.safeParse(values.includedHours).data ??
        project.includedHours,
    });

  const wasUncoveringRef = useRef(false);
  useEffect(() => {
    if (isUncovering !== wasUncoveringRef.current) {
      wasUncoveringRef.current = isUncovering;
      setValue(
        'billableFrom',
        isUncovering ? monthStart : project.billableFrom,
      );
    }
  }, [isUncovering, monthStart, project.billableFrom, setValue]);

  const isVisible =
    billsHours(values) && (isUncovering || project.billableFrom !== null);
  return (
    isVisible && (
      <DateField
        isClearable
        name="billableFrom"
        label={t('projects.fields.billableFrom')}
        hint={t('projects.hints.billableFrom')}
        placeholder={t('timeBilling.form.anyDate')}
      />
    )
  );
};
