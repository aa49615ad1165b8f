import {formatInstant} from '@kaambahi/domain/dateFormats';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import {IconButton, ListRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useAccountingActions} from '~hooks/monthEnd/useAccounting';

export const PackLinkRow = ({link: {id, recipient, expiresAt}}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {revokePackLink} = useAccountingActions();

  async function confirmRevocation() {
    const isConfirmed = await dialogs.confirm({
      title: t('monthEnd.revoke.title'),
      message: t('monthEnd.revoke.message', {recipient}),
      confirmLabel: t('monthEnd.revoke.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokePackLink(id);
      dialogs.showToast({message: t('monthEnd.revoke.done')});
    }
  }

  return (
    <ListRow
      title={recipient}
      subtitle={t('monthEnd.pack.expiry', {time: formatInstant(expiresAt)})}
      trailing={
        <IconButton
          icon={Link2Off}
          color="textSecondary"
          label={t('monthEnd.revoke.label', {recipient})}
          onPress={confirmRevocation}
        />
      }
    />
  );
};
