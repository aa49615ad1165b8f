import {Button, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DefaultControls} from './DefaultControls';
import {ReportRows} from './ReportRows';
import {ReportSummary} from './ReportSummary';

const hasChanges = ({created, updated, nextNumbers = []}) =>
  created + updated + nextNumbers.length > 0;

export const PreviewStep = ({steps}) => {
  const {t} = useTranslation();
  const {report, mapping} = steps;

  return (
    <>
      {!hasChanges(report) && <Notice message={t('imports.nothingToImport')} />}
      {mapping.balance === null && mapping.paid === null && (
        <Notice tone="warning" message={t('imports.receivables.noBalance')} />
      )}
      <ReportSummary report={report} />
      <DefaultControls steps={steps} />
      <ReportRows report={report} />
    </>
  );
};

export const PreviewButton = ({kind, steps}) => {
  const {t} = useTranslation();
  const {created, updated} = steps.report;

  return hasChanges(steps.report) ? (
    <Button
      variant="main"
      label={t(`imports.confirm.${kind}`, {count: created + updated})}
      onPress={steps.confirmImport}
    />
  ) : (
    <Button
      variant="primary"
      label={t('imports.chooseAnother')}
      onPress={steps.restart}
    />
  );
};
