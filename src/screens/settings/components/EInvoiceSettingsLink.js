import {formatDate} from '@kaambahi/domain/dateFormats';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {SettingsLink} from './SettingsLink';

export const EInvoiceSettingsLink = () => {
  const {t} = useTranslation();
  const {eInvoiceFrom} = useOrganisation();

  return (
    <SettingsLink
      screen="EInvoiceSettings"
      icon={QrCode}
      title={t('eInvoices.title')}
      subtitle={
        eInvoiceFrom
          ? t('eInvoices.settings.onSummary', {date: formatDate(eInvoiceFrom)})
          : t('eInvoices.settings.offSummary')
      }
    />
  );
};
