import {MEGABYTE} from '@kaambahi/domain/limits';
import {formatFileSize} from '@kaambahi/domain/media';
import Download from 'lucide-react-native/icons/download';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {AppText, Button, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDataExport, useStorageUsage} from '~hooks/settings/useDataExport';

export const ExportSection = () => {
  const {t} = useTranslation();
  const {shareExport, shareAttachments, byteCount} = useDataExport();
  const usage = useStorageUsage();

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
      {usage?.attachmentBytes > 0 && (
        <>
          <Button
            variant="secondary"
            icon={Paperclip}
            label={t('settings.export.attachments')}
            onPress={shareAttachments}
          />
          <AppText variant="caption" color="textSecondary">
            {t('settings.export.storage', {
              used: formatFileSize(usage.usedBytes),
              limit: usage.limitBytes / MEGABYTE,
            })}
          </AppText>
        </>
      )}
    </Section>
  );
};
