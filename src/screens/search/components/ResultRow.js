import {ClientRow} from '~screens/clients/components/ClientRow';
import {DocumentRow} from '~screens/documents/components/DocumentRow';
import {ProjectRow} from '~screens/projects/components/ProjectRow';
import {ReceiptRow} from '~screens/receipts/components/ReceiptRow';
import {TaskRow} from '~screens/tasks/components/TaskRow';

/** Shows a result as its own list does. */
export const ResultRow = ({kind, record}) => {
  switch (kind) {
    case 'client':
      return <ClientRow client={record} />;
    case 'project':
      return <ProjectRow project={record} />;
    case 'task':
      return <TaskRow task={record} />;
    case 'receipt':
      return <ReceiptRow receipt={record} />;
    default:
      return <DocumentRow document={record} />;
  }
};
