import {ledgerNameFormSchema} from '@kaambahi/domain/schemas/accounting';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRecordForm} from '~hooks/forms/useRecordForm';
import {useAccountingActions} from '~hooks/monthEnd/useAccounting';

/** `ledger.key` is an account or a client's id. */
export const LedgerNameSheet = ({settings, ledger, onClose}) => {
  const {t} = useTranslation();
  const {updateTallySettings} = useAccountingActions();
  const {key, label} = ledger;
  const defaultName = settings.exportedNames[key] ?? ledger.defaultName;
  const form = useRecordForm({
    record: settings,
    schema: ledgerNameFormSchema,
    defaultValues: {name: ''},
    toFields: ({ledgerNames}) => ({name: ledgerNames[key] ?? null}),
    updateRecord: (id, {expectedVersion}, {fields}) =>
      updateTallySettings({expectedVersion, ledgerNames: {[key]: fields.name}}),
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={label} onClose={onClose}>
      <TextField
        name="name"
        preset="name"
        label={t('monthEnd.tally.name')}
        placeholder={defaultName}
        hint={t('monthEnd.tally.nameHint', {name: defaultName})}
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
};
