import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import {PAYMENT_METHODS} from '@kaambahi/domain/schemas/payments';
import {
  DateField,
  Notice,
  SegmentedField,
  TextButton,
  TextField,
} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';
import {useToday} from '~hooks/useToday';

export const ReceivedDateField = () => {
  const {t} = useTranslation();
  const today = useToday();
  const {isClosed} = useClosedMonths();
  const date = useFormSelector(form => form.values.date);
  // FormError then shows the same message.
  const isRefused = useFormSelector(
    form => form.submitError?.code === 'month_closed',
  );
  return (
    <>
      <DateField name="date" label={t('payments.date')} maximumDate={today} />
      {isClosed(date) && !isRefused && (
        <Notice
          tone="warning"
          message={t('refusals.month_closed', {month: formatMonth(date)})}
        />
      )}
    </>
  );
};

export const MethodField = ({label}) => {
  const {t} = useTranslation();
  return (
    <SegmentedField
      name="method"
      label={label ?? t('payments.method')}
      options={PAYMENT_METHODS.map(value => ({
        value,
        label: t(`payments.methods.${value}`),
      }))}
    />
  );
};

/** When the reference is refused as already recorded, it leads to that receipt, after `onLeave`. */
export const ReferenceField = ({isOptional = true, onLeave}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const receiptId = useFormSelector(
    form => form.errors.reference && form.submitError?.params?.receiptId,
  );

  function openReceipt() {
    onLeave?.();
    navigation.push('Receipt', {id: receiptId});
  }

  return (
    <View>
      <TextField
        isOptional={isOptional}
        name="reference"
        preset="verbatim"
        label={t('payments.reference')}
        placeholder={t('payments.referencePlaceholder')}
      />
      {receiptId && (
        <TextButton
          label={t('payments.openRecorded')}
          onPress={openReceipt}
          style={styles.link}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({link: {alignSelf: 'flex-start'}});
