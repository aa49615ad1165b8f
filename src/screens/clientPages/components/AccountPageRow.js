import Link from 'lucide-react-native/icons/link';
import {useState} from 'react';
import {Card, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {AccountLinkSheet} from './AccountLinkSheet';

export const AccountPageRow = ({client}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Card isList>
        <ListRow
          showsChevron
          icon={Link}
          title={t('clientPages.account.title')}
          subtitle={t('clientPages.account.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <AccountLinkSheet client={client} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};
