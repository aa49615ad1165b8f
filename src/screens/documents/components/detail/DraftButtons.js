import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const DraftButtons = ({draft, issueStep}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, type, total} = draft;

  async function confirmAndIssue() {
    if (await issueStep.confirmIssue(draft)) {
      await issueStep.issueDraft(id, total);
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('DocumentEditor', {id, type})}
      />
      <Button
        variant="main"
        label={issueStep.label}
        onPress={confirmAndIssue}
      />
    </ButtonRow>
  );
};
