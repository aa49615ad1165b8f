import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '~context/TranslationContext';
import {InvoicePicker} from '~screens/documents/components/InvoicePicker';

/** Asks which invoice to repeat, then opens the setup. */
export const SourceInvoicePicker = ({onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <InvoicePicker
      title={t('recurring.picker.title')}
      emptyMessage={t('recurring.picker.empty')}
      createAction={{
        label: t('documents.types.invoice.new'),
        onPress: () => navigation.navigate('DocumentEditor', {type: 'invoice'}),
      }}
      onSelect={invoiceId => navigation.navigate('RecurringSetup', {invoiceId})}
      onClose={onClose}
    />
  );
};
