import _ from 'lodash';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Button, ButtonRow, ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  usePendingEInvoices,
  usePortalFiles,
} from '~hooks/eInvoices/useEInvoices';
import {ImportReport} from './components/ImportReport';
import {PendingRow} from './components/PendingRow';
import {PortalSteps} from './components/PortalSteps';

const renderRow = document => <PendingRow document={document} />;

export const EInvoicesScreen = () => {
  const {t} = useTranslation();
  const {pending, request} = usePendingEInvoices();
  const {exportUpload, importResults, report} = usePortalFiles();
  const {count = 0, readyCount = 0, items = []} = pending ?? {};

  return (
    <ListPage
      title={t('eInvoices.title')}
      subtitle={count > 0 ? t('eInvoices.waiting', {count}) : undefined}
      header={
        <>
          {report && <ImportReport report={report} />}
          {count > 0 && <PortalSteps unlistedCount={count - items.length} />}
        </>
      }
      list={{records: items, request, loadMore: _.noop}}
      renderRow={renderRow}
      empty={{
        icon: CircleCheck,
        tone: 'success',
        message: t('eInvoices.empty'),
      }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('eInvoices.import')}
            onPress={importResults}
          />
          <Button
            variant="main"
            label={t('eInvoices.export')}
            isDisabled={readyCount === 0}
            onPress={exportUpload}
          />
        </ButtonRow>
      }
    />
  );
};
