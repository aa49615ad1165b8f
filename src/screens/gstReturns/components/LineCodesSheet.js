import {lineCodesFormSchema} from '@kaambahi/domain/schemas/gstReturns';
import _ from 'lodash';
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
  const {id, number, buyerName, lineNumbers} = entry;
  const {document} = useDocument(id);
  const form = useForm({
    schema: lineCodesFormSchema,
    initialValues: {lineCodes: entry.lineCodes.map(_.toString)},
    onSubmit: submitCodes,
  });

  async function submitCodes({lineCodes}) {
    const changedIndexes = _.range(lineCodes.length).filter(
      index => lineCodes[index] && lineCodes[index] !== entry.lineCodes[index],
    );
    const codes = _.map(
      _.groupBy(changedIndexes, index => lineCodes[index]),
      (indexes, hsnSac) => ({
        documentId: id,
        lineNumbers: _.at(lineNumbers, indexes),
        hsnSac,
      }),
    );
    if (codes.length > 0) {
      await supplyCodes(codes);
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
