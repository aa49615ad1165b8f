import {isDraft} from '@kaambahi/domain/documents/status';
import {poNumberFormSchema} from '@kaambahi/domain/schemas/documents';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentActions} from '~hooks/documents/useDocuments';
import {useRecordForm} from '~hooks/forms/useRecordForm';

export const PoNumberSheet = ({title, document, onClose}) => {
  const {t} = useTranslation();
  const {updateDocument} = useDocumentActions();
  const form = useRecordForm({
    record: document,
    schema: poNumberFormSchema,
    defaultValues: {poNumber: ''},
    updateRecord: updateDocument,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={document.number}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        autoFocus
        name="poNumber"
        preset="verbatim"
        label={t('contracts.po.label')}
        hint={!isDraft(document) && t(`contracts.po.hints.${document.type}`)}
      />
    </FormSheet>
  );
};
