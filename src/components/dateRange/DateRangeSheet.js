import {dateRangeSchema} from '@kaambahi/domain/schemas/dateRange';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {FieldRow} from '../forms/FieldRow';
import {DateField} from '../forms/fields';
import {FormSheet} from '../forms/FormSheet';

export const DateRangeSheet = ({range, onChange, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: dateRangeSchema,
    initialValues: range,
    onSubmit(chosenRange) {
      onChange(chosenRange);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('reports.range.custom')}
      submitLabel={t('reports.range.apply')}
      onClose={onClose}>
      <FieldRow>
        <DateField name="from" label={t('reports.range.from')} />
        <DateField name="to" label={t('reports.range.to')} />
      </FieldRow>
    </FormSheet>
  );
};
