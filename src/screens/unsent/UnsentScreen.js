import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useState} from 'react';
import {Button, ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useQueueActions,
  useRefusedOperations,
  useUnsentOperations,
} from '~hooks/queue/useQueue';
import {useIsOnline} from '~hooks/data/useIsOnline';
import {OperationEditor} from './components/OperationEditor';
import {RefusedRow} from './components/RefusedRow';
import {WaitingRow} from './components/WaitingRow';

export const UnsentScreen = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const refusedOperations = useRefusedOperations();
  const unsentOperations = useUnsentOperations();
  const {sendNow} = useQueueActions();
  const [editedOperation, setEditedOperation] = useState(null);
  const records = [...refusedOperations, ...unsentOperations];
  const canSend = isOnline && unsentOperations.length > 0;

  return (
    <ListPage
      title={t(
        refusedOperations.length > 0 ? 'unsent.attentionTitle' : 'unsent.title',
      )}
      subtitle={records.length > 0 ? t('unsent.subtitle') : undefined}
      list={{records, request: {hasData: true, reload: async () => sendNow()}}}
      getKey={operation => operation.key}
      renderRow={operation =>
        operation.problem ? (
          <RefusedRow operation={operation} onEdit={setEditedOperation} />
        ) : (
          <WaitingRow operation={operation} />
        )
      }
      empty={{icon: CloudCheck, tone: 'success', message: t('unsent.empty')}}
      footer={
        canSend && (
          <Button
            variant="primary"
            label={t('unsent.sendNow')}
            onPress={sendNow}
          />
        )
      }>
      {editedOperation && (
        <OperationEditor
          operation={editedOperation}
          onClose={() => setEditedOperation(null)}
        />
      )}
    </ListPage>
  );
};
