import {formatPhone} from '@kaambahi/domain/phone';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import {Linking} from 'react-native';
import {ListRow, Section} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

export const ClientContactSection = ({client: {contactName, phone, email}}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const openLink = url =>
    Linking.openURL(url).catch(() =>
      dialogs.showToast({message: t('clients.noAppForLink'), tone: 'danger'}),
    );

  if (!contactName && !phone && !email) {
    return null;
  }
  return (
    <Section isList title={t('clients.sections.contact')}>
      {contactName && (
        <ListRow
          icon={User}
          title={contactName}
          subtitle={t('clients.fields.contactName')}
        />
      )}
      {phone && (
        <ListRow
          icon={Phone}
          title={formatPhone(phone)}
          subtitle={t('clients.call')}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      {email && (
        <ListRow
          icon={Mail}
          title={email}
          subtitle={t('clients.sendMail')}
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
    </Section>
  );
};
