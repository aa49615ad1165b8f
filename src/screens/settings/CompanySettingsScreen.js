import {Card, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {CompanyFields} from '~screens/organisation/components/CompanyFields';
import {FilingFrequencyField} from './components/FilingFrequencyField';
import {OrganisationFormPage} from './components/OrganisationFormPage';

export const CompanySettingsScreen = () => {
  const {t} = useTranslation();

  return (
    <OrganisationFormPage title={t('settings.company.title')}>
      <Card>
        <CompanyFields />
        <FilingFrequencyField />
      </Card>
      <Notice message={t('settings.company.effect')} />
    </OrganisationFormPage>
  );
};
