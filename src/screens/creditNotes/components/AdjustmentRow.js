import {isOriginalInvoiceCredit} from '@kaambahi/domain/creditNotes/credit';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {isAdmin} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '~hooks/useSession';
import {formatGain} from '../../payments/components/gainRow';
import {UndoAdjustmentButton} from '../../payments/components/UndoAdjustmentButton';

/** Applied credit links an invoice and a note. This returns the one that is not on screen. */
const getCounterpart = (adjustment, documentType) =>
  documentType === 'invoice'
    ? {
        screen: 'CreditNote',
        id: adjustment.creditNoteId,
        number: adjustment.creditNoteNumber,
      }
    : {
        screen: 'Invoice',
        id: adjustment.invoiceId,
        number: adjustment.invoiceNumber,
      };

/** An adjustment on the screen of a document of `documentType`. */
export const AdjustmentRow = ({adjustment, documentType}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const {kind, amount, date, method, reference, reason} = adjustment;
  const {screen, id, number} = getCounterpart(adjustment, documentType);
  const canUndo =
    kind === 'write_off'
      ? isAdmin(member)
      : !isOriginalInvoiceCredit(adjustment);
  const details = [
    number,
    method && t(`payments.methods.${method}`),
    reference,
    reason,
    formatGain(t, adjustment),
  ];

  return (
    <ListRow
      title={t(`payments.adjustments.${kind}.name`)}
      amount={amount}
      currency={adjustment.currency}
      subtitle={_.compact(details).join(' · ')}
      caption={formatDate(date)}
      onPress={id ? () => navigation.navigate(screen, {id}) : undefined}
      trailing={canUndo && <UndoAdjustmentButton adjustment={adjustment} />}
    />
  );
};
