import {formatFileSize} from '@kaambahi/domain/media';
import {getPackFileName} from '@kaambahi/domain/accounting/pack';
import _ from 'lodash';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {AppText, Card, Section} from '~components';
import {ActionStrip} from '~components/content/ActionStrip';
import {useTranslation} from '~context/TranslationContext';
import {
  useAccountingActions,
  usePackLinks,
} from '~hooks/monthEnd/useAccounting';
import {useShareArchive} from '~hooks/useShareArchive';
import {PackLinkRow} from './PackLinkRow';
import {PackMailSheet} from './PackMailSheet';

export const PackSection = ({month}) => {
  const {t} = useTranslation();
  const links = usePackLinks();
  const {downloadPack} = useAccountingActions();
  const {byteCount, shareArchive} = useShareArchive();
  const [isMailing, setIsMailing] = useState(false);
  const activeLinks = _.filter(links, {month, isActive: true});
  const actions = [
    {
      icon: Share2,
      label: t('monthEnd.pack.share'),
      onPress: () =>
        shareArchive(
          target => downloadPack(month, target),
          getPackFileName(month),
        ),
    },
    {
      icon: Mail,
      label: t('monthEnd.pack.mail'),
      onPress: () => setIsMailing(true),
    },
  ];

  return (
    <>
      <Section title={t('monthEnd.pack.title')}>
        <AppText color="textSecondary">
          {t('monthEnd.pack.description')}
        </AppText>
        <ActionStrip actions={actions} />
        {byteCount > 0 && (
          <AppText variant="captionMedium">
            {t('monthEnd.pack.progress', {size: formatFileSize(byteCount)})}
          </AppText>
        )}
      </Section>
      {activeLinks.length > 0 && (
        <Card isList>
          {activeLinks.map(link => (
            <PackLinkRow key={link.id} link={link} />
          ))}
        </Card>
      )}
      {isMailing && (
        <PackMailSheet
          month={month}
          lastRecipient={_.find(links, {revokedAt: null})?.recipient}
          onClose={() => setIsMailing(false)}
        />
      )}
    </>
  );
};
