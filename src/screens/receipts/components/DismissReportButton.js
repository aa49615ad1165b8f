import {useNavigation} from '@react-navigation/native';
import {Button} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useFormGetter} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {usePaymentLinkActions} from '~hooks/paymentLinks/usePaymentLinks';

export const DismissReportButton = ({report}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const getForm = useFormGetter();
  const {dismissReport} = usePaymentLinkActions();

  async function confirmDismissal() {
    const isConfirmed = await dialogs.confirm({
      title: t('paymentLinks.dismiss.title'),
      message: t('paymentLinks.dismiss.message'),
      confirmLabel: t('paymentLinks.dismiss.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // So that leaving does not ask about unsaved changes.
      getForm().reset(getForm().values);
      await dismissReport(report.id);
      dialogs.showToast({message: t('paymentLinks.dismiss.done')});
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="secondary"
      label={t('paymentLinks.dismiss.action')}
      onPress={confirmDismissal}
    />
  );
};
