import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {Card, ListRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useBankLineActions} from '~hooks/bankLines/useBankLines';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {PayerPicker} from '~screens/receipts/components/PayerPicker';

export const OtherActions = ({line: {id, amount, unmatchedAmount}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {ignoreLine} = useBankLineActions();
  const [isPicking, setIsPicking] = useState(false);
  const ignoreParams = {
    context: unmatchedAmount === amount ? undefined : 'rest',
    amount: formatRupees(unmatchedAmount),
  };
  const {handlePress: ignoreDeposit} = useAsyncPress(async () => {
    await ignoreLine(id);
    dialogs.showToast({message: t('bankLines.ignored', ignoreParams)});
    navigation.goBack();
  });

  return (
    <>
      <Card isList>
        <ListRow
          showsChevron
          icon={ListChecks}
          title={t('bankLines.allocate.start')}
          subtitle={t('bankLines.allocate.about')}
          onPress={() => setIsPicking(true)}
        />
        <ListRow
          icon={EyeOff}
          iconTone="neutral"
          title={t('bankLines.ignore', ignoreParams)}
          subtitle={t('bankLines.ignoreHint', ignoreParams)}
          onPress={ignoreDeposit}
        />
      </Card>
      {isPicking && (
        <PayerPicker
          params={{lineId: id}}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
