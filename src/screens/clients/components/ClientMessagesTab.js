import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {CommentThread} from '~screens/comments/components/CommentThread';
import {EmailSheet} from '~screens/emails/components/EmailSheet';

export const ClientMessagesTab = ({client, canEmail}) => {
  const {t} = useTranslation();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const emailAction = {
    icon: Mail,
    label: t('emails.write'),
    onPress: () => setIsEmailOpen(true),
  };

  return (
    <>
      <CommentThread
        parentType="client"
        parentId={client.id}
        composerAction={canEmail && emailAction}
      />
      {isEmailOpen && (
        <EmailSheet
          clientId={client.id}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </>
  );
};
