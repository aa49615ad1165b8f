import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components';
import {DOCUMENT_TYPES} from '../documentTypes';
import {useDocumentStatus} from '../useDocumentStatus';

export const DocumentRow = memo(({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pill, dueText, dueTone} = useDocumentStatus(document);
  const {detailScreen} = DOCUMENT_TYPES[document.type];
  const caption =
    document.status === 'partially_paid'
      ? t('documents.due.amount', {amount: formatRupees(document.balance)})
      : (dueText ?? formatDate(document.date));

  return (
    <ListRow
      title={document.clientName}
      amount={document.total}
      pill={pill}
      subtitle={document.number}
      caption={caption}
      captionTone={dueTone}
      onPress={() => navigation.navigate(detailScreen, {id: document.id})}
    />
  );
});
