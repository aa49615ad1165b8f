import {isForeign} from '@kaambahi/domain/currencies';
import {exchangeRateField} from '@kaambahi/domain/schemas/numberFields';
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
import {ExchangeRateField} from '~components/forms/ExchangeRateField';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useBillTimeForm} from '~hooks/timeBilling/useBillTimeForm';
import {useOrganisation} from '~hooks/useSession';
import {GstRateField} from '~screens/fields/GstRateField';
import {getBillingLabel} from '../readyLabels';
import {ChargesPreview} from './ChargesPreview';

// Keeps the two tax fields side by side in a card on a 320-point screen.
const MIN_TAX_FIELD_WIDTH = 112;

export const BillTimeForm = ({project, unbilled}) => {
  const {defaults} = unbilled;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {gstin} = useOrganisation();
  const form = useBillTimeForm({
    projectId: project.id,
    currency: project.currency,
    defaults,
    onSaved({id}) {
      dialogs.showToast({message: t('timeBilling.form.created')});
      navigation.replace('Invoice', {id});
    },
  });
  const {from, to, groupBy, includeExpenses} = form.values;
  const hasExpenses = unbilled.expenseCount > 0;
  const context = hasExpenses ? 'expenses' : undefined;

  return (
    <FormPage
      form={form}
      title={getBillingLabel(t, unbilled)}
      subtitle={`${project.name} · ${project.clientName}`}
      submitLabel={t('timeBilling.form.create')}
      confirmsDiscard={form.values.hsnSac !== (defaults.hsnSac ?? '')}>
      {unbilled.work.length > 0 && (
        <SegmentedField
          name="groupBy"
          label={t('timeBilling.form.groupBy')}
          options={GROUPING_NAMES.map(value => ({
            value,
            label: t(`timeBilling.groupings.${value}`),
          }))}
        />
      )}
      <ChargesPreview
        project={project}
        period={{from, to}}
        groupBy={groupBy}
        includeExpenses={includeExpenses}
        exchangeRate={
          exchangeRateField.safeParse(form.values.exchangeRate).data
        }
      />
      <Card>
        {isForeign(project) && (
          <ExchangeRateField
            currency={project.currency}
            isOptional={!hasExpenses || !includeExpenses}
          />
        )}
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
            label={t('timeBilling.form.from', {context})}
            placeholder={t('timeBilling.form.anyDate')}
            maximumDate={to}
          />
          <DateField
            isClearable
            name="to"
            label={t('timeBilling.form.to', {context})}
            placeholder={t('timeBilling.form.anyDate')}
            minimumDate={from}
          />
        </FieldRow>
        {hasExpenses && (
          <SwitchField
            name="includeExpenses"
            label={t('timeBilling.form.includeExpenses')}
            hint={t('timeBilling.form.expensesHint')}
          />
        )}
        {unbilled.minutes > 0 && (
          <SwitchField
            name="timesheet"
            label={t('timeBilling.timesheet.attach')}
            hint={t('timeBilling.timesheet.hint')}
          />
        )}
      </Card>
    </FormPage>
  );
};
