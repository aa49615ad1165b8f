import {useNavigation} from '@react-navigation/native';
import {Button, ButtonRow, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ReportRows} from './ReportRows';
import {ReportSummary} from './ReportSummary';

const LIST_SCREENS = {
  clients: 'Clients',
  items: 'Items',
  invoices: 'Receivables',
};

export const ResultStep = ({kind, steps: {report}}) => {
  const {t} = useTranslation();
  const {created, updated, refused} = report;

  return (
    <>
      <Notice
        tone={refused > 0 ? 'warning' : 'success'}
        title={t(`imports.result.${kind}`, {count: created + updated})}
        message={refused > 0 && t('imports.result.refused', {count: refused})}
      />
      <ReportSummary report={report} />
      <ReportRows report={report} />
    </>
  );
};

export const ResultButtons = ({kind, steps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('imports.importAnother')}
        onPress={steps.restart}
      />
      <Button
        variant="main"
        label={t(`imports.kinds.${kind}.open`)}
        onPress={() => navigation.popTo(LIST_SCREENS[kind])}
      />
    </ButtonRow>
  );
};
