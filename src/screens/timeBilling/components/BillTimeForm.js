import {GROUPING_NAMES} from '@kaambahi/domain/timeBilling/charges';
import {useNavigation} from '@react-navigation/native';
import {
  Card,
  DateField,
  FieldRow,
  FormPage,
  SegmentedField,
  SwitchField,
  TextField,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useBillTimeForm} from '~hooks/timeBilling/useBillTimeForm';
import {useOrganisation} from '~hooks/useSession';
import {GstRateField} from '~screens/items/components/GstRateField';
import {ChargesPreview} from './ChargesPreview';

// Keeps the two tax fields side by side in a card on a 320-point screen.
const MIN_TAX_FIELD_WIDTH = 112;

export const BillTimeForm = ({project, defaults}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {gstin} = useOrganisation();
  const form = useBillTimeForm({
    projectId: project.id,
    defaults,
    onSaved({id}) {
      dialogs.showToast({message: t('timeBilling.form.created')});
      navigation.replace('Invoice', {id});
    },
  });
  const {from, to, groupBy} = form.values;

  return (
    <FormPage
      form={form}
      title={t('timeBilling.title')}
      subtitle={`${project.name} · ${project.clientName}`}
      submitLabel={t('timeBilling.form.create')}
      confirmsDiscard={form.values.hsnSac !== (defaults.hsnSac ?? '')}>
      <SegmentedField
        name="groupBy"
        label={t('timeBilling.form.groupBy')}
        options={GROUPING_NAMES.map(value => ({
          value,
          label: t(`timeBilling.groupings.${value}`),
        }))}
      />
      <ChargesPreview project={project} period={{from, to}} groupBy={groupBy} />
      <Card>
        {gstin && (
          <FieldRow minFieldWidth={MIN_TAX_FIELD_WIDTH}>
            <TextField
              name="hsnSac"
              preset="integer"
              label={t('timeBilling.form.sac')}
              hint={t('timeBilling.form.sacHint')}
            />
            <GstRateField name="gstRate" />
          </FieldRow>
        )}
        <FieldRow>
          <DateField
            isClearable
            name="from"
            label={t('timeBilling.form.from')}
            placeholder={t('timeBilling.form.anyDate')}
            maximumDate={to}
          />
          <DateField
            isClearable
            name="to"
            label={t('timeBilling.form.to')}
            placeholder={t('timeBilling.form.anyDate')}
            minimumDate={from}
          />
        </FieldRow>
        <SwitchField
          name="timesheet"
          label={t('timeBilling.timesheet.attach')}
          hint={t('timeBilling.timesheet.hint')}
        />
      </Card>
    </FormPage>
  );
};
