import Share2 from 'lucide-react-native/icons/share-2';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const ReturnButtons = ({
  summary: {filing, isEmpty},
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
        isDisabled={isEmpty}
        onPress={onExport}
      />
    </ButtonRow>
  );
};
