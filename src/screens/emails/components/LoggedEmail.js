import {isHeld, isUndelivered} from '@kaambahi/domain/emails';
import {formatEmailList} from '@kaambahi/domain/schemas/emailList';
import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, StatusPill, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DOCUMENT_TYPES} from '~hooks/documents/documentTypes';
import {useConfirmWithdrawal} from '~hooks/emails/useConfirmWithdrawal';
import {isTextLarge, sizes, spacing} from '~theme';
import {buildMailPill} from '../mailPill';

export const LoggedEmail = ({mailId, email, message}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmWithdrawal = useConfirmWithdrawal(mailId);
  const {to, subject, status, failureReason, document} = email;
  const cc = formatEmailList(email.cc);
  const canRetry = isUndelivered(email);
  const pill = buildMailPill(t, email);
  const openDocument = () =>
    navigation.navigate(DOCUMENT_TYPES[document.type].detailScreen, {
      id: document.id,
    });

  return (
    <>
      <View style={!isTextLarge() && styles.delivery}>
        <Icon icon={Mail} size={sizes.iconSmall} />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.recipient}>
          {t(cc ? 'emails.recipients' : 'emails.recipient', {to, cc})}
        </AppText>
        <StatusPill {...pill} />
      </View>
      <AppText variant="bodyMedium">{subject}</AppText>
      {message ? <AppText selectable>{message}</AppText> : null}
      {failureReason ? (
        <AppText variant="caption" tone={pill.tone}>
          {t(`emails.failures.${failureReason}.reason`)}
        </AppText>
      ) : null}
      {status === 'withdrawn' && !failureReason && (
        <AppText variant="caption" color="textSecondary">
          {t('emails.withdrawnHint')}
        </AppText>
      )}
      {(document || canRetry) && (
        <View style={styles.actions}>
          {document && (
            <TextButton
              icon={Paperclip}
              label={document.number}
              onPress={openDocument}
            />
          )}
          {isHeld(email) && (
            <TextButton
              label={t('emails.withdrawal.action')}
              onPress={confirmWithdrawal}
            />
          )}
          {canRetry && (
            <TextButton
              icon={RotateCw}
              tone={pill.tone}
              label={t('emails.retry.action')}
              onPress={() => navigation.navigate('Mail', {id: mailId})}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  delivery: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  recipient: {flexGrow: 1, flexShrink: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
