import {useNavigation} from '@react-navigation/native';
import {Button} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const StatementButton = ({steps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {step, report, confirmImport, restart} = steps;

  if (step === 'result') {
    return (
      <Button
        variant="main"
        label={t('bankLines.import.review')}
        onPress={() => navigation.popTo('Deposits')}
      />
    );
  }
  return report.created > 0 ? (
    <Button
      variant="main"
      label={t('bankLines.import.confirm', {count: report.created})}
      onPress={confirmImport}
    />
  ) : (
    <Button label={t('imports.chooseAnother')} onPress={restart} />
  );
};
