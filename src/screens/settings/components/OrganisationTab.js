import {
  NUMBER_SERIES,
  previewNextNumber,
  toOrganisationFields,
} from '@kaambahi/domain/organisation/form';
import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import Percent from 'lucide-react-native/icons/percent';
import {Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisationImage} from '~hooks/settings/useOrganisationImage';
import {useOrganisationRequest} from '~hooks/settings/useOrganisationRequest';
import {useOrganisation} from '~hooks/useSession';
import {useHasZeroRatedSupplies} from '~hooks/useSupplyKinds';
import {useToday} from '~hooks/useToday';
import {EInvoiceSettingsLink} from './EInvoiceSettingsLink';
import {ExportSection} from './ExportSection';
import {ExportSettingsLink} from './ExportSettingsLink';
import {ImageCard} from './ImageCard';
import {ReminderSettingsLink} from './ReminderSettingsLink';
import {SettingsLink} from './SettingsLink';

const [INVOICE_SERIES] = NUMBER_SERIES;

export const OrganisationTab = () => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const logo = useOrganisationImage('logo');
  const today = useToday();
  const hasZeroRatedSupplies = useHasZeroRatedSupplies();
  useOrganisationRequest();
  const {gstin, upiId, bankName, bankAccountNumber, termsDays, taxRates} =
    organisation;
  const number = previewNextNumber(
    toOrganisationFields(organisation, today),
    INVOICE_SERIES,
  );

  return (
    <>
      <ImageCard image={logo} />
      <Card isList>
        <SettingsLink
          screen="CompanySettings"
          icon={Building}
          title={t('settings.company.title')}
          subtitle={gstin ?? t('settings.company.noGstin')}
        />
        <SettingsLink
          screen="BrandSettings"
          icon={Palette}
          title={t('settings.brand.title')}
          subtitle={t('settings.brand.subtitle')}
        />
        <SettingsLink
          screen="BankSettings"
          icon={Landmark}
          title={t('organisation.sections.bank')}
          subtitle={
            bankName ??
            upiId ??
            bankAccountNumber ??
            t('organisation.hints.bank')
          }
        />
        <SettingsLink
          screen="TermsSettings"
          icon={PenLine}
          title={t('organisation.sections.letterhead')}
          subtitle={t('settings.terms.summary', {count: termsDays})}
        />
        <SettingsLink
          screen="Numbering"
          icon={Hash}
          title={t('settings.numbering.title')}
          subtitle={t('settings.numbering.summary', {number})}
        />
        <SettingsLink
          screen="TaxRates"
          icon={Percent}
          title={t('settings.taxRates.title')}
          subtitle={taxRates.map(rate => `${rate}%`).join(', ')}
        />
        {hasZeroRatedSupplies && <ExportSettingsLink />}
        {gstin && <EInvoiceSettingsLink />}
        <ReminderSettingsLink />
        <SettingsLink
          screen="MailSettings"
          icon={Mail}
          title={t('emails.settings.title')}
          subtitle={t('emails.settings.subtitle')}
        />
      </Card>
      <ExportSection />
    </>
  );
};
