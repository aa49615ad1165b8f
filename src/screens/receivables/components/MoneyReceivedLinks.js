import {useNavigation} from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import {ActionChips} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const MoneyReceivedLinks = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionChips
      actions={[
        {
          icon: Wallet,
          label: t('receipts.title'),
          onPress: () => navigation.navigate('Receipts'),
        },
        {
          icon: Landmark,
          label: t('bankLines.title'),
          onPress: () => navigation.navigate('Deposits'),
        },
      ]}
    />
  );
};
