import {useTranslation} from 'react-i18next';
import {Card} from '~components';
import {BankFields} from '~screens/organisation/components/BankFields';
import {OrganisationFormPage} from './components/OrganisationFormPage';

export const BankSettingsScreen = () => {
  const {t} = useTranslation();

  return (
    <OrganisationFormPage title={t('organisation.sections.bank')}>
      <Card>
        <BankFields />
      </Card>
    </OrganisationFormPage>
  );
};
