import {formatRupees, isPositive, ZERO} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FigureTile, ListRow, TileGrid} from '~components';
import {ReminderSheet} from '~screens/reminders/components/ReminderSheet';

export const ClientAccount = ({client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isReminding, setIsReminding] = useState(false);
  const {id: clientId, balanceDue, creditOwed = ZERO} = client;

  return (
    <>
      <TileGrid>
        <FigureTile
          icon={Wallet}
          label={t('clients.balanceDue')}
          value={formatRupees(balanceDue)}
        />
        {isPositive(creditOwed) && (
          <FigureTile
            icon={Undo2}
            tone="warning"
            label={t('clients.creditOwed')}
            value={formatRupees(creditOwed)}
            onPress={() => navigation.navigate('CreditNotes', {clientId})}
          />
        )}
      </TileGrid>
      <Card isList>
        <ListRow
          showsChevron
          icon={ScrollText}
          title={t('statements.title')}
          subtitle={t('statements.description')}
          onPress={() => navigation.navigate('Statement', {clientId})}
        />
        {isPositive(balanceDue) && (
          <ListRow
            showsChevron
            icon={BellRing}
            title={t('reminders.action')}
            subtitle={t('clients.reminderDescription')}
            onPress={() => setIsReminding(true)}
          />
        )}
      </Card>
      {isReminding && (
        <ReminderSheet
          clientId={clientId}
          onClose={() => setIsReminding(false)}
        />
      )}
    </>
  );
};
