import {isDelayed} from '@kaambahi/domain/emails';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import {AppText, Button, Card, ListPage, SectionTitle} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useEmailActions, useUndeliveredMails} from '~hooks/emails/useEmails';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useCurrentMember} from '~hooks/useSession';
import {UndeliveredMailRow} from './components/UndeliveredMailRow';

export const MailSettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {email} = useCurrentMember();
  const list = useUndeliveredMails();
  const {sendTestMail, retryDelayedMails} = useEmailActions();
  const {createOnce} = useCreateOnce();

  async function handleSendTest() {
    const mail = await createOnce(id => sendTestMail({id}));
    navigation.navigate('Mail', {id: mail.id});
  }

  const retryAction = {
    label: t('emails.settings.retryDelayed'),
    async onPress() {
      const {count} = await retryDelayedMails();
      dialogs.showToast({message: t('emails.settings.retrying', {count})});
    },
  };

  return (
    <ListPage
      title={t('emails.settings.title')}
      subtitle={t('emails.settings.subtitle')}
      list={list}
      renderRow={mail => <UndeliveredMailRow mail={mail} />}
      header={
        <>
          <Card>
            <AppText color="textSecondary">
              {t('emails.settings.testHint', {email})}
            </AppText>
            <Button
              variant="secondary"
              icon={Send}
              label={t('emails.settings.sendTest')}
              onPress={handleSendTest}
            />
          </Card>
          <SectionTitle
            title={t('emails.settings.undelivered')}
            action={list.records.some(isDelayed) && retryAction}
          />
        </>
      }
      empty={{
        isCompact: true,
        icon: MailCheck,
        message: t('emails.settings.empty'),
      }}
    />
  );
};
