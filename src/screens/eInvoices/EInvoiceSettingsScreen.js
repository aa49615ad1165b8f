import {getEInvoiceSettingsSchema} from '@kaambahi/domain/schemas/eInvoices';
import {AppText, Card, CityFields, DateField, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {OrganisationFormPage} from '~screens/settings/components/OrganisationFormPage';

export const EInvoiceSettingsScreen = () => {
  const {t} = useTranslation();

  return (
    <OrganisationFormPage
      title={t('eInvoices.title')}
      getSchema={getEInvoiceSettingsSchema}>
      <Card>
        <AppText>{t('eInvoices.settings.who')}</AppText>
        <AppText color="textSecondary">{t('eInvoices.settings.how')}</AppText>
        <DateField
          isOptional
          isClearable
          name="eInvoiceFrom"
          label={t('eInvoices.fields.eInvoiceFrom')}
          placeholder={t('eInvoices.settings.off')}
          hint={t('eInvoices.settings.dateHint')}
        />
      </Card>
      <Section title={t('eInvoices.settings.address')}>
        <CityFields />
      </Section>
    </OrganisationFormPage>
  );
};
