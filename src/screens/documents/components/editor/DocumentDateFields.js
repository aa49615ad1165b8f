import {getDefaultDueDate} from '@kaambahi/domain/documents/form';
import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, FieldRow} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useOrganisation} from '~hooks/useSession';
import {DOCUMENT_TYPES} from '../../documentTypes';

/** The due date follows the date by the payment terms until the user sets it. */
export const DocumentDateFields = memo(({type}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const date = useFormSelector(form => form.values.date);
  const dueDate = useFormSelector(form => form.values.dueDate);
  const setValue = useFormSelector(form => form.setValue);
  const [hasChosenDeadline, setHasChosenDeadline] = useState(false);
  const followsTerms =
    !hasChosenDeadline &&
    dueDate === getDefaultDueDate(organisation, {type, date});

  const markDeadlineChosen = useCallback(() => setHasChosenDeadline(true), []);
  const followTerms = useCallback(
    nextDate =>
      setValue(
        'dueDate',
        getDefaultDueDate(organisation, {type, date: nextDate}),
      ),
    [organisation, setValue, type],
  );

  return (
    <FieldRow>
      <DateField
        name="date"
        label={t(`documents.types.${type}.date`)}
        onChange={followsTerms ? followTerms : undefined}
      />
      <DateField
        name={DOCUMENT_TYPES[type].deadlineField}
        label={t(`documents.types.${type}.deadline`)}
        minimumDate={date}
        onChange={markDeadlineChosen}
      />
    </FieldRow>
  );
});
