import {formatDate} from '@kaambahi/domain/dateFormats';
import {isNotSent, isSent} from '@kaambahi/domain/documents/sending';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';

export const SendStatus = ({invoice}) => {
  const {t} = useTranslation();
  const {sendStatus, sentDate} = invoice;
  const tone = isNotSent(invoice) ? 'warning' : undefined;

  if (!isSent(invoice) && !isNotSent(invoice)) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon
        icon={isSent(invoice) ? MailCheck : MailWarning}
        size={sizes.iconSmall}
        tone={tone}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        tone={tone}
        style={styles.text}>
        {t(`documents.sending.statuses.${sendStatus}`, {
          date: sentDate && formatDate(sentDate),
        })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});
