import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {PaymentSummary} from './PaymentSummary';

export const PaymentRow = memo(({payment}) => {
  const navigation = useNavigation();

  return (
    <PaymentSummary
      payment={payment}
      subtitle={payment.invoiceNumber}
      onPress={() => navigation.navigate('Invoice', {id: payment.invoiceId})}
    />
  );
});
