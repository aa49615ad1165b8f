import {MEGABYTE} from '@kaambahi/domain/limits';
import Download from 'lucide-react-native/icons/download';
import {AppText, Button, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDataExport} from '~hooks/settings/useDataExport';

export const ExportSection = () => {
  const {t} = useTranslation();
  const {shareExport, byteCount} = useDataExport();

  return (
    <Section title={t('settings.export.title')}>
      <AppText color="textSecondary">
        {t('settings.export.description')}
      </AppText>
      {byteCount > 0 && (
        <AppText variant="captionMedium">
          {t('settings.export.progress', {
            megabytes: (byteCount / MEGABYTE).toFixed(1),
          })}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon={Download}
        label={t('settings.export.action')}
        onPress={shareExport}
      />
    </Section>
  );
};
