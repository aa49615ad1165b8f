import {formatPhone} from '@kaambahi/domain/phone';
import Mail from 'lucide-react-native/icons/mail';
import Mails from 'lucide-react-native/icons/mails';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenLink} from '~hooks/useOpenLink';

export const ClientContactSection = ({client}) => {
  const {contactName, phone, email, ccEmails = []} = client;
  const {t} = useTranslation();
  const openLink = useOpenLink();

  if (!contactName && !phone && !email && ccEmails.length === 0) {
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
      {ccEmails.map(address => (
        <ListRow
          key={address}
          icon={Mails}
          title={address}
          subtitle={t('clients.copied')}
          onPress={() => openLink(`mailto:${address}`)}
        />
      ))}
    </Section>
  );
};
