import {formatDate} from '@kaambahi/domain/dateFormats';
import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {formatMoney} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DOCUMENT_TYPES} from '~hooks/documents/documentTypes';
import {useDocumentStatus} from '~hooks/documents/useDocumentStatus';

/**
 * With `hidesClient`, for one client's list, the number is the title. With
 * `showsBalance`, the amounts add up to the receivables figure that opened the list.
 */
export const DocumentRow = memo(({document, hidesClient, showsBalance}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pill, dueText, dueTone, sendText} = useDocumentStatus(document);
  const {detailScreen} = DOCUMENT_TYPES[document.type];
  const date = formatDate(document.date);
  const name = document.number ?? t(`documents.types.${document.type}.draft`);
  const balanceText =
    document.status === 'partially_paid' && !showsBalance
      ? t('documents.due.amount', {
          amount: formatMoney(document.balance, document.currency),
        })
      : dueText;

  return (
    <ListRow
      title={hidesClient ? name : document.clientName}
      amount={showsBalance ? document.balance : document.total}
      currency={document.currency}
      pill={pill}
      subtitle={_.compact([
        hidesClient ? date : document.number,
        document.title,
      ]).join(' · ')}
      warning={isIrnPending(document) ? t('eInvoices.pending') : sendText}
      caption={hidesClient ? balanceText : (balanceText ?? date)}
      captionTone={dueTone}
      onPress={() => navigation.navigate(detailScreen, {id: document.id})}
    />
  );
});
