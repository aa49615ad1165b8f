import {lineCodesFormSchema} from '@kaambahi/domain/schemas/gstReturns';
import _ from 'lodash';
import {useState} from 'react';
import {Footnote, FormSheet, TextField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDocument} from '~hooks/documents/useDocuments';
import {useForm} from '~hooks/forms/useForm';
import {useGstReturnActions} from '~hooks/gstReturns/useGstReturns';

/** Takes a code for each listed line. `entry` is one of a problem's documents. */
export const LineCodesSheet = ({entry, footnote, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {supplyCodes} = useGstReturnActions();
  // Kept as the sheet opened, so that a live update cannot move a typed code to another line.
  const [{id, number, buyerName, lineNumbers}] = useState(entry);
  const [seenCodes, setSeenCodes] = useState(() =>
    _.zipObject(lineNumbers, entry.lineCodes),
  );
  const {document} = useDocument(id);
  const form = useForm({
    schema: lineCodesFormSchema,
    initialValues: {lineCodes: entry.lineCodes.map(_.toString)},
    onSubmit: submitCodes,
  });

  async function saveCodes(codes) {
    try {
      await supplyCodes(codes);
    } catch (error) {
      // The error shows the other person's code, so the next save may replace it.
      if (error.code === 'return_code_changed') {
        const {lineNumber, hsnSac} = error.params;
        setSeenCodes({...seenCodes, [lineNumber]: hsnSac});
      }
      throw error;
    }
  }

  async function submitCodes({lineCodes}) {
    const typedCodes = _.zipObject(lineNumbers, lineCodes);
    const changedNumbers = lineNumbers.filter(
      lineNumber =>
        typedCodes[lineNumber] &&
        typedCodes[lineNumber] !== seenCodes[lineNumber],
    );
    const codes = _.map(
      _.groupBy(changedNumbers, lineNumber => typedCodes[lineNumber]),
      (numbers, hsnSac) => ({
        documentId: id,
        lineNumbers: numbers,
        hsnSac,
        expectedCodes: _.at(seenCodes, numbers),
      }),
    );
    if (codes.length > 0) {
      await saveCodes(codes);
      dialogs.showToast({message: t('gstReturns.codes.saved')});
    }
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={number}
      subtitle={buyerName}
      onClose={onClose}>
      {lineNumbers.map((lineNumber, index) => (
        <TextField
          key={lineNumber}
          name={`lineCodes.${index}`}
          preset="integer"
          label={t('gstReturns.codes.line', {lineNumber})}
          hint={document?.lines?.[lineNumber - 1].description.split('\n')[0]}
        />
      ))}
      <Footnote>{footnote ?? t('gstReturns.codes.scope')}</Footnote>
    </FormSheet>
  );
};
