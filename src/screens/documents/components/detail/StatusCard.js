import {isPositive} from '@kaambahi/domain/money';
import {AppText, Card} from '~components';
import {HeadlineAmount} from '~components/content/HeadlineAmount';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentStatus} from '~hooks/documents/useDocumentStatus';
import {SendStatus} from './SendStatus';
import {Settlement} from './Settlement';
import {SharingActions} from './SharingActions';

/** Leads with what is owed, or else the total. Settlement rows add up to the balance, even at zero. */
function getFigureField({balance, amountAdjusted, amountTds, unusedCredit}) {
  if ([balance, amountAdjusted, amountTds].some(isPositive)) {
    return 'balance';
  }
  return isPositive(unusedCredit) ? 'unusedCredit' : 'total';
}

export const StatusCard = ({document}) => {
  const {t} = useTranslation();
  const {pill, dueText, dueTone} = useDocumentStatus(document);
  const figureField = getFigureField(document);

  return (
    <Card>
      <HeadlineAmount
        label={t(`documents.totals.${figureField}`)}
        amount={document[figureField]}
        currency={document.currency}
        pill={pill}
        caption={dueText}
        captionTone={dueTone}
        isCancelled={document.status === 'cancelled'}
      />
      <Settlement invoice={document} />
      {document.isImported && (
        <AppText variant="caption" color="textSecondary">
          {t('documents.imported')}
        </AppText>
      )}
      <SendStatus invoice={document} />
      <SharingActions document={document} />
    </Card>
  );
};
