import {Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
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
