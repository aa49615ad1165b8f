import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, StatusPill, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DOCUMENT_TYPES} from '~hooks/documents/documentTypes';
import {isTextLarge, sizes, spacing} from '~theme';

const STATUS_TONES = {
  waiting: 'warning',
  sent: 'success',
  failed: 'danger',
  withdrawn: 'neutral',
};

export const LoggedEmail = ({email, message, onRetry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {to, subject, status, document} = email;
  const hasFailed = status === 'failed';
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
          {t('emails.recipient', {to})}
        </AppText>
        <StatusPill
          label={t(`emails.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </View>
      <AppText variant="bodyMedium">{subject}</AppText>
      {message ? <AppText selectable>{message}</AppText> : null}
      {status === 'withdrawn' && (
        <AppText variant="caption" color="textSecondary">
          {t('emails.withdrawnHint')}
        </AppText>
      )}
      {(document || hasFailed) && (
        <View style={styles.actions}>
          {document && (
            <TextButton
              icon={Paperclip}
              label={document.number}
              onPress={openDocument}
            />
          )}
          {hasFailed && (
            <TextButton
              icon={RotateCw}
              tone="danger"
              label={t('emails.retry.action')}
              onPress={onRetry}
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
