import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens the unpaid invoices that match `filter`. */
export function useOpenUnpaidInvoices() {
  const navigation = useNavigation();

  return (title, filter) =>
    navigation.navigate('Invoices', {title, filter: {unpaid: true, ...filter}});
}
