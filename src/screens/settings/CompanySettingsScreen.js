import {Card, CityFields, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useHasEInvoices} from '~hooks/eInvoices/useEInvoices';
import {CompanyFields} from '~screens/organisation/components/CompanyFields';
import {FilingFrequencyField} from './components/FilingFrequencyField';
import {OrganisationFormPage} from './components/OrganisationFormPage';
import {RegistrationFields} from './components/RegistrationFields';

export const CompanySettingsScreen = () => {
  const {t} = useTranslation();
  const hasEInvoices = useHasEInvoices();

  return (
    <OrganisationFormPage title={t('settings.company.title')}>
      <Card>
        <CompanyFields />
        {hasEInvoices && <CityFields />}
        <FilingFrequencyField />
      </Card>
      <Card>
        <RegistrationFields />
      </Card>
      <Notice message={t('settings.company.effect')} />
    </OrganisationFormPage>
  );
};
