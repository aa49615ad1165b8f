import {getDefaultDeadlines} from '@kaambahi/domain/documents/form';
import {memo, useState} from 'react';
import {DateField, FieldRow} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {DOCUMENT_TYPES} from '~hooks/documents/documentTypes';

/** The due date or validity follows the date until the user sets it. */
export const DocumentDateFields = memo(({type}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const client = useFormSelector(form => form.client);
  const {deadlineField} = DOCUMENT_TYPES[type];
  const date = useFormSelector(form => form.values.date);
  const deadline = useFormSelector(form => form.values[deadlineField]);
  const setValue = useFormSelector(form => form.setValue);
  const [hasChosenDeadline, setHasChosenDeadline] = useState(false);

  const getDefaultDeadline = documentDate =>
    getDefaultDeadlines({organisation, client}, {type, date: documentDate})[
      deadlineField
    ];
  const followsDate =
    !hasChosenDeadline && deadline === getDefaultDeadline(date);
  const followDate = nextDate =>
    setValue(deadlineField, getDefaultDeadline(nextDate));

  return (
    <FieldRow>
      <DateField
        name="date"
        label={t(`documents.types.${type}.date`)}
        onChange={followsDate ? followDate : undefined}
      />
      <DateField
        name={deadlineField}
        label={t(`documents.types.${type}.deadline`)}
        minimumDate={date}
        onChange={() => setHasChosenDeadline(true)}
      />
    </FieldRow>
  );
});
