import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useIssueSavedDraft} from '~hooks/documents/useIssueSavedDraft';

export const DraftButtons = ({draft, issueStep, isIssueDisabled}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const issueSavedDraft = useIssueSavedDraft(issueStep);
  const {id, type} = draft;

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
        isDisabled={isIssueDisabled}
        onPress={() => issueSavedDraft(draft)}
      />
    </ButtonRow>
  );
};
