import Share2 from 'lucide-react-native/icons/share-2';
import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
  Notice,
  RequestState,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {
  useAccountLink,
  useClientPageActions,
  useShareAccountLink,
} from '~hooks/clientPages/useClientPages';

export const AccountLinkSheet = ({client, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {url, request} = useAccountLink(client.id);
  const {revokeAccountLink} = useClientPageActions();
  const shareLink = useShareAccountLink(client.id);

  async function confirmRevoke() {
    const isConfirmed = await dialogs.confirm({
      title: t('clientPages.account.revoke.title'),
      message: t('clientPages.account.revoke.message'),
      confirmLabel: t('clientPages.account.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeAccountLink(client.id);
      dialogs.showToast({message: t('clientPages.account.revoke.done')});
    }
  }

  const footer = (
    <ButtonRow>
      {url ? (
        <Button
          variant="secondary"
          label={t('clientPages.account.revoke.action')}
          onPress={confirmRevoke}
        />
      ) : null}
      <Button
        variant="main"
        icon={Share2}
        label={t(
          url
            ? 'clientPages.account.share.action'
            : 'clientPages.account.share.create',
        )}
        onPress={shareLink}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      title={t('clientPages.account.title')}
      subtitle={client.name}
      footer={request.hasData && footer}
      onClose={onClose}>
      <AppText>{t('clientPages.account.explanation')}</AppText>
      {request.hasData ? (
        <Notice
          tone={url ? 'success' : 'info'}
          message={t(
            url ? 'clientPages.account.active' : 'clientPages.account.inactive',
          )}
        />
      ) : (
        <RequestState isCompact request={request} />
      )}
    </BottomSheet>
  );
};
