import {formatDate} from '@kaambahi/domain/dateFormats';
import {holdsReminders, isUnanswered} from '@kaambahi/domain/questions';
import {useNavigation} from '@react-navigation/native';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, ButtonRow, StatusPill, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientPageActions} from '~hooks/clientPages/useClientPages';
import {useToday} from '~hooks/useToday';
import {spacing} from '~theme';

/** The content of a `question` comment in a client's thread. */
export const ClientQuestion = ({comment: {id, body, question}, onReply}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {resolveQuestion} = useClientPageActions();
  const pill = isUnanswered(question)
    ? {label: t('clientPages.question.unanswered'), tone: 'warning'}
    : {label: t('clientPages.question.answered'), tone: 'success'};

  return (
    <>
      <View style={styles.topic}>
        <TextButton
          icon={ReceiptIndianRupee}
          label={question.invoiceNumber}
          onPress={() =>
            navigation.navigate('Invoice', {id: question.invoiceId})
          }
        />
        <StatusPill {...pill} />
      </View>
      <AppText selectable>{body}</AppText>
      {holdsReminders(question, today) && (
        <AppText variant="caption" color="textSecondary">
          {t('clientPages.question.hold', {
            date: formatDate(question.holdEndDate),
          })}
        </AppText>
      )}
      {isUnanswered(question) && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('clientPages.question.resolve')}
            onPress={() => resolveQuestion(id)}
          />
          <Button label={t('clientPages.question.reply')} onPress={onReply} />
        </ButtonRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target overhangs, as in a logged e-mail.
  topic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
