import {Button, ButtonRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useQuoteActions} from '~hooks/proposals/useQuotes';

export const AnswerButtons = ({quote: {id, number}}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {acceptQuote, declineQuote} = useQuoteActions();

  async function confirmAnswer(answer, saveAnswer) {
    const isConfirmed = await dialogs.confirm({
      title: t(`proposals.${answer}.title`, {number}),
      message: t(`proposals.${answer}.message`),
      confirmLabel: t(`proposals.${answer}.action`),
      isDestructive: answer === 'decline',
    });
    if (isConfirmed) {
      await saveAnswer(id);
      dialogs.showToast({message: t(`proposals.${answer}.done`, {number})});
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('proposals.decline.action')}
        onPress={() => confirmAnswer('decline', declineQuote)}
      />
      <Button
        variant="main"
        label={t('proposals.accept.action')}
        onPress={() => confirmAnswer('accept', acceptQuote)}
      />
    </ButtonRow>
  );
};
