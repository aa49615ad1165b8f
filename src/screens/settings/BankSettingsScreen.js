import {hasPaymentDetails} from '@kaambahi/domain/paymentLinks';
import {Card, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {BankFields} from '~screens/organisation/components/BankFields';
import {OrganisationFormPage} from './components/OrganisationFormPage';
import {PaymentDetailsHistory} from './components/PaymentDetailsHistory';

export const BankSettingsScreen = () => {
  const {t} = useTranslation();
  const organisation = useOrganisation();

  return (
    <OrganisationFormPage title={t('organisation.sections.bank')}>
      {hasPaymentDetails(organisation) && (
        <Notice message={t('settings.bank.notice')} />
      )}
      <Card>
        <BankFields />
      </Card>
      <PaymentDetailsHistory />
    </OrganisationFormPage>
  );
};
