import {ITEM_KINDS} from '@kaambahi/domain/schemas/items';
import {useNavigation} from '@react-navigation/native';
import {
  AmountField,
  Card,
  estimateAmountWidth,
  FieldRow,
  FormPage,
  Section,
  SegmentedField,
  SwitchField,
  TextField,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useItemForm} from '~hooks/items/useItemForm';
import {GstRateField} from '~screens/fields/GstRateField';
import {sizes} from '~theme';

export const ItemForm = ({title, item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const form = useItemForm({
    item,
    onSaved() {
      dialogs.showToast({message: t('items.saved')});
      navigation.goBack();
    },
  });
  const {kind, unitPrice} = form.values;

  return (
    <FormPage form={form} title={title} submitLabel={t('items.save')}>
      <Card>
        <SegmentedField
          name="kind"
          label={t('items.fields.kind')}
          options={ITEM_KINDS.map(value => ({
            value,
            label: t(`items.kinds.${value}.name`),
          }))}
        />
        <TextField name="name" label={t('items.fields.name')} />
        <FieldRow
          minFieldWidth={Math.max(sizes.field, estimateAmountWidth(unitPrice))}>
          <AmountField
            name="unitPrice"
            label={t('items.fields.unitPrice')}
            hint={t('items.hints.unitPrice')}
          />
          <TextField
            name="unit"
            label={t('items.fields.unit')}
            hint={t(`items.kinds.${kind}.unitHint`)}
            preset="verbatim"
          />
        </FieldRow>
      </Card>
      <Section title={t('items.sections.tax')}>
        <GstRateField name="gstRate" />
        <TextField
          isOptional
          name="hsnSac"
          label={t(`items.kinds.${kind}.codeLabel`)}
          hint={t(`items.kinds.${kind}.codeHint`)}
          preset="integer"
        />
      </Section>
      {item && (
        <Card>
          <SwitchField
            name="active"
            label={t('items.active')}
            hint={t('items.hints.active')}
          />
        </Card>
      )}
    </FormPage>
  );
};
