import _ from 'lodash';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components';
import {useOperationSummary} from '~hooks/queue/useOperationSummary';

export const WaitingRow = ({operation}) => {
  const {t} = useTranslation();
  const {label, title, subtitle, typedText} = useOperationSummary(operation);

  return (
    <ListRow
      title={title ?? typedText}
      subtitle={_.compact([label, subtitle]).join(' · ')}
      pill={{label: t('unsent.waiting'), tone: 'warning'}}
    />
  );
};
