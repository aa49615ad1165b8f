import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '~components';
import {useBankLineCounts} from '~hooks/bankLines/useBankLines';

/** Renders nothing when no deposit waits. It reads only counts, so Home runs no matching. */
export const WaitingDepositsSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const counts = useBankLineCounts();

  return counts?.open > 0 ? (
    <Card isList>
      <ListRow
        showsChevron
        icon={Landmark}
        title={t('bankLines.waiting', {count: counts.open})}
        subtitle={t('bankLines.waitingInBank', {
          amount: formatRupees(counts.openAmount),
        })}
        onPress={() => navigation.navigate('Deposits')}
      />
    </Card>
  ) : null;
};
