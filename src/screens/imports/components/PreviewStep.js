import {Button, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DefaultControls} from './DefaultControls';
import {FileCard} from './FileCard';
import {FileChecks} from './FileChecks';
import {AmountNotices, NumberingNotice} from './InvoiceNotices';
import {QuestionControls} from './QuestionControls';
import {CreditRows, ReportRows} from './ReportRows';
import {ReportSummary} from './ReportSummary';

const hasChanges = ({
  created,
  updated,
  numbersRemembered = 0,
  nextNumbers = [],
}) => created + updated + numbersRemembered + nextNumbers.length > 0;

export const PreviewStep = ({kind, steps}) => {
  const {t} = useTranslation();
  const {report} = steps;

  return (
    <>
      {!hasChanges(report) && <Notice message={t('imports.nothingToImport')} />}
      <QuestionControls steps={steps} />
      <DefaultControls steps={steps} />
      {kind === 'invoices' && <AmountNotices layout={report.layout} />}
      <ReportSummary report={report} />
      <FileChecks report={report} />
      <NumberingNotice report={report} />
      <CreditRows report={report} />
      <ReportRows report={report} />
      <FileCard steps={steps} />
    </>
  );
};

export const PreviewButton = ({kind, steps}) => {
  const {t} = useTranslation();
  const {created, updated, creditsCreated} = steps.report;

  return hasChanges(steps.report) ? (
    <Button
      variant="main"
      label={t(`imports.confirm.${kind}`, {
        count: created + updated,
        context: creditsCreated > 0 ? 'credits' : undefined,
      })}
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
