import {IMPORT_KINDS} from '@kaambahi/domain/imports/kinds';
import {useNavigation} from '@react-navigation/native';
import {Button, ButtonRow, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NumberingNotice} from './InvoiceNotices';
import {CreditRows, ReportRows} from './ReportRows';
import {ReportSummary} from './ReportSummary';

const LIST_SCREENS = {
  clients: 'Clients',
  items: 'Items',
  invoices: 'Receivables',
};

export const ResultStep = ({kind, steps: {report}}) => {
  const {t} = useTranslation();
  const {created, updated, refused, creditsCreated} = report;

  return (
    <>
      <Notice
        tone={refused > 0 ? 'warning' : 'success'}
        title={t(`imports.result.${kind}`, {
          count: created + updated,
          context: creditsCreated > 0 ? 'credits' : undefined,
        })}
        message={refused > 0 && t('imports.result.refused', {count: refused})}
      />
      <ReportSummary report={report} />
      <NumberingNotice report={report} />
      <CreditRows report={report} />
      <ReportRows report={report} />
    </>
  );
};

export const ResultButtons = ({kind, steps, onKindChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  // After a refusal the next file is usually the same one, corrected.
  function startNextImport() {
    const nextKind = IMPORT_KINDS[IMPORT_KINDS.indexOf(kind) + 1];
    steps.restart();
    if (nextKind && steps.report.refused === 0) {
      onKindChange(nextKind);
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('imports.importAnother')}
        onPress={startNextImport}
      />
      <Button
        variant="main"
        label={t(`imports.kinds.${kind}.open`)}
        onPress={() => navigation.popTo(LIST_SCREENS[kind])}
      />
    </ButtonRow>
  );
};
