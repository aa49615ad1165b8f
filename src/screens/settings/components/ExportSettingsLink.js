import {findLutNumber, getLutYear} from '@kaambahi/domain/gst/supply';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {SettingsLink} from './SettingsLink';

export const ExportSettingsLink = () => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const today = useToday();
  const lutKey = findLutNumber(organisation, today) ? 'forYear' : 'none';

  return (
    <SettingsLink
      screen="ExportSettings"
      icon={Globe}
      title={t('supplies.settings.title')}
      subtitle={
        organisation.gstin
          ? t(`supplies.lut.${lutKey}`, {year: getLutYear(today)})
          : t('supplies.settings.payment')
      }
    />
  );
};
