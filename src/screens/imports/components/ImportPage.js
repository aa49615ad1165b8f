import {usePreventRemove} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import {useEffect, useRef} from 'react';
import {Button, Card, ListRow, Notice, Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePastImportsAction} from '~hooks/imports/usePastImports';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {ColumnsStep} from './ColumnsStep';
import {StepIndicator} from './StepIndicator';
import {UploadProgress} from './UploadProgress';

const StepContent = ({steps, getFieldLabel, children}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {step, file, layout, error} = steps;
  const isUnconfirmed = step === 'preview' && error?.code === 'unreachable';

  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={step === 'file' ? file.name : undefined}
          message={
            isUnconfirmed ? t('imports.unconfirmed') : getErrorMessage(error)
          }
        />
      )}
      {step === 'columns' ? (
        <>
          <Card isList>
            <ListRow
              icon={FileSpreadsheet}
              title={file.name}
              subtitle={t('imports.rowCount', {count: layout.rowCount})}
            />
          </Card>
          <ColumnsStep steps={steps} getFieldLabel={getFieldLabel} />
        </>
      ) : (
        children
      )}
    </>
  );
};

/**
 * The frame of an import, for `steps` from useImportSteps. `children` fill the
 * file, preview and result steps, and `footer` the last two.
 */
export const ImportPage = ({
  steps,
  getFieldLabel,
  footer,
  children,
  ...pageProps
}) => {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const pastImportsAction = usePastImportsAction();
  const isBusy = Boolean(steps.progress);
  usePreventRemove(steps.canGoBack && !isBusy, steps.goBack);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [steps.step, isBusy]);

  const footers = {
    file: (
      <Button
        variant="main"
        icon={FileUp}
        label={t('imports.chooseFile')}
        onPress={steps.pickFile}
      />
    ),
    columns: (
      <Button
        variant="main"
        label={t('imports.showPreview')}
        onPress={steps.showPreview}
      />
    ),
  };

  return (
    <Page
      isCompact
      scrollRef={scrollRef}
      actions={isBusy || steps.canGoBack ? [] : [pastImportsAction]}
      footer={!isBusy && (footers[steps.step] ?? footer)}
      {...pageProps}>
      <StepIndicator step={steps.step} />
      {isBusy ? (
        <UploadProgress steps={steps} />
      ) : (
        <StepContent steps={steps} getFieldLabel={getFieldLabel}>
          {children}
        </StepContent>
      )}
    </Page>
  );
};
