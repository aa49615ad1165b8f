import FileText from 'lucide-react-native/icons/file-text';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Tabs} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ClientDocumentsTab} from './ClientDocumentsTab';
import {ClientMessagesTab} from './ClientMessagesTab';
import {ClientOverviewTab} from './ClientOverviewTab';
import {ClientPaymentsTab} from './ClientPaymentsTab';

const TAB_ICONS = {
  overview: User,
  proposals: FileText,
  invoices: ReceiptIndianRupee,
  payments: Wallet,
  messages: MessageSquare,
};
const FINANCE_TABS = Object.keys(TAB_ICONS);
const MEMBER_TABS = ['overview', 'messages'];

export const ClientTabs = ({
  client,
  hasFinanceAccess,
  selectedTab,
  onChange,
}) => {
  const {t} = useTranslation();
  const [hasOpenedMessages, setHasOpenedMessages] = useState(false);
  const tabs = hasFinanceAccess ? FINANCE_TABS : MEMBER_TABS;
  // A demotion can remove the selected tab.
  const tab = tabs.includes(selectedTab) ? selectedTab : 'overview';
  const options = tabs.map(value => ({
    value,
    label: t(`clients.tabs.${value}`),
    icon: TAB_ICONS[value],
  }));

  function selectTab(nextTab) {
    Keyboard.dismiss();
    setHasOpenedMessages(hasOpenedMessages || tab === 'messages');
    onChange(nextTab);
  }

  return (
    <>
      <Tabs options={options} value={tab} onChange={selectTab} />
      {tab === 'overview' && (
        <ClientOverviewTab
          client={client}
          hasFinanceAccess={hasFinanceAccess}
        />
      )}
      {tab === 'proposals' && (
        <ClientDocumentsTab
          client={client}
          type="quote"
          icon={TAB_ICONS[tab]}
        />
      )}
      {tab === 'invoices' && (
        <ClientDocumentsTab
          client={client}
          type="invoice"
          icon={TAB_ICONS[tab]}
        />
      )}
      {tab === 'payments' && <ClientPaymentsTab client={client} />}
      {/* Stays mounted, so that an unfinished note survives a change of tab. */}
      {(hasOpenedMessages || tab === 'messages') && (
        <View style={tab === 'messages' ? styles.visible : styles.hidden}>
          <ClientMessagesTab client={client} canEmail={hasFinanceAccess} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
