import {getDefaultDueDate} from '@kaambahi/domain/documents/form';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, FieldRow} from '~components';
import {useFormContext} from '~context/FormContext';
import {useOrganisation} from '~hooks/useSession';
import {DOCUMENT_TYPES} from '../../documentTypes';

/** The due date follows the date by the payment terms until the user sets it. */
export const DocumentDateFields = ({type}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const {values, setValue} = useFormContext();
  const [hasChosenDeadline, setHasChosenDeadline] = useState(false);
  const followsTerms =
    !hasChosenDeadline &&
    values.dueDate === getDefaultDueDate(organisation, values);

  const markDeadlineChosen = useCallback(() => setHasChosenDeadline(true), []);
  const followTerms = useCallback(
    date => setValue('dueDate', getDefaultDueDate(organisation, {type, date})),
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
        minimumDate={values.date}
        onChange={markDeadlineChosen}
      />
    </FieldRow>
  );
};
