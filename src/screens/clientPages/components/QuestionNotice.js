import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useUnansweredQuestion} from '~hooks/clientPages/useClientPages';

const EXCERPT = {length: 160, separator: ' ', omission: '…'};

/** Renders nothing unless a question about the invoice waits for its answer. */
export const QuestionNotice = ({invoiceId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const comment = useUnansweredQuestion(invoiceId);

  return comment ? (
    <Notice
      tone="warning"
      icon={MessageSquare}
      title={t('clientPages.question.askedBy', {name: comment.question.name})}
      message={_.truncate(comment.body, EXCERPT)}
      action={{
        label: t('clientPages.question.open'),
        onPress: () =>
          navigation.navigate('Client', {
            id: comment.parentId,
            tab: 'messages',
          }),
      }}
    />
  ) : null;
};
