import Share2 from 'lucide-react-native/icons/share-2';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const ReturnButtons = ({
  summary: {filing, isEmpty, lastExport},
  onExport,
  onFile,
}) => {
  const {t} = useTranslation();

  return (
    <ButtonRow>
      {filing.status === 'open' && (
        <Button
          variant="secondary"
          label={t('gstReturns.file.action')}
          onPress={onFile}
        />
      )}
      <Button
        variant="main"
        icon={Share2}
        label={t('gstReturns.export.action')}
        // Mark filed needs a new export, even of a return that has become empty.
        isDisabled={isEmpty && !lastExport?.isOutdated}
        onPress={onExport}
      />
    </ButtonRow>
  );
};
