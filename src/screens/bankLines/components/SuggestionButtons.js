import {useNavigation} from '@react-navigation/native';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmDeposit} from '~hooks/bankLines/useConfirmDeposit';

/** `suggestion` is undefined until the user has chosen one. */
export const SuggestionButtons = ({line, suggestion, onConfirmed}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDeposit = useConfirmDeposit();

  function openEditor() {
    const {clientId, allocations} = suggestion;
    navigation.navigate('AllocateDeposit', {
      id: line.id,
      clientId,
      allocations,
    });
  }

  async function confirmSuggestion() {
    await confirmDeposit(line.id, suggestion);
    onConfirmed();
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.edit')}
        isDisabled={!suggestion || suggestion.kind === 'recorded'}
        onPress={openEditor}
      />
      <Button
        variant="main"
        label={t('bankLines.confirm')}
        isDisabled={!suggestion}
        onPress={confirmSuggestion}
      />
    </ButtonRow>
  );
};
