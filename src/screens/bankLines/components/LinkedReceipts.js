import {AppText, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ReceiptRow} from '../../receipts/components/ReceiptRow';

export const LinkedReceipts = ({receipts}) => {
  const {t} = useTranslation();

  return (
    <>
      <Section isList title={t('bankLines.receipts')}>
        {receipts.map(receipt => (
          <ReceiptRow key={receipt.id} receipt={receipt} />
        ))}
      </Section>
      <AppText variant="caption" color="textSecondary">
        {t('bankLines.undoHint')}
      </AppText>
    </>
  );
};
