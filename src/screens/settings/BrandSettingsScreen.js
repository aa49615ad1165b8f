import {Card, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisationImage} from '~hooks/settings/useOrganisationImage';
import {BrandColorField} from './components/BrandColorField';
import {BrandPreview} from './components/BrandPreview';
import {ImageCard} from './components/ImageCard';
import {OrganisationFormPage} from './components/OrganisationFormPage';

export const BrandSettingsScreen = () => {
  const {t} = useTranslation();
  const logo = useOrganisationImage('logo');
  const signature = useOrganisationImage('signature');

  return (
    <OrganisationFormPage title={t('settings.brand.title')}>
      <BrandPreview logoUri={logo.imageUri} signatureUri={signature.imageUri} />
      <Card>
        <BrandColorField />
      </Card>
      <ImageCard image={signature} />
      <Notice message={t('settings.brand.effect')} />
    </OrganisationFormPage>
  );
};
