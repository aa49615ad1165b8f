import {AppText, Card, RequestState} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {ImagePicker} from '~screens/organisation/components/ImagePicker';

/** `image` is a result of `useOrganisationImage`. */
export const ImageCard = ({image}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {kind, imageUri, request, saveImage} = image;

  const confirmRemoval = () =>
    dialogs.confirm({
      title: t(`settings.${kind}.removeTitle`),
      message: t(`settings.${kind}.removeMessage`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });

  async function changeImage(file) {
    if (file || (await confirmRemoval())) {
      await saveImage(file);
      dialogs.showToast({
        message: t(
          file ? `settings.${kind}.saved` : `settings.${kind}.removed`,
        ),
      });
    }
  }

  return (
    <Card>
      {request.hasData ? (
        <ImagePicker kind={kind} imageUri={imageUri} onChange={changeImage} />
      ) : (
        <RequestState request={request} />
      )}
      <AppText variant="caption" color="textSecondary">
        {t(`settings.${kind}.hint`)}
      </AppText>
    </Card>
  );
};
