import {useTranslation} from '~context/TranslationContext';
import {useStatementImport} from '~hooks/bankLines/useBankLines';
import {ImportPage} from '~screens/imports/components/ImportPage';
import {StatementButton} from './components/StatementButton';
import {StatementGuide} from './components/StatementGuide';
import {StatementReport} from './components/StatementReport';

export const StatementImportScreen = () => {
  const {t} = useTranslation();
  const steps = useStatementImport();

  return (
    <ImportPage
      title={t('bankLines.import.title')}
      steps={steps}
      getFieldLabel={field => t(`bankLines.fields.${field}`)}
      footer={<StatementButton steps={steps} />}>
      {steps.step === 'file' ? (
        <StatementGuide />
      ) : (
        <StatementReport steps={steps} />
      )}
    </ImportPage>
  );
};
