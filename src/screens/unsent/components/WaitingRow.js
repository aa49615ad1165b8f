import _ from 'lodash';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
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
