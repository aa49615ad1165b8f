import {isForeign} from '@kaambahi/domain/currencies';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmDeposit} from '~hooks/bankLines/useConfirmDeposit';

const ALLOCATION_FIELDS = ['invoiceId', 'amount', 'tds'];

/** `suggestion` is undefined until the user has chosen one. */
export const SuggestionButtons = ({line, suggestion, onConfirmed}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDeposit = useConfirmDeposit();

  const openEditor = params =>
    navigation.navigate('ReceiptEditor', {
      lineId: line.id,
      clientId: suggestion.clientId,
      ...params,
    });

  const editAllocations = () =>
    openEditor({
      values: {
        amount: isForeign(suggestion)
          ? sumMoneyBy(suggestion.allocations, 'amount')
          : null,
        chargesInr: isPositive(suggestion.chargesInr)
          ? suggestion.chargesInr
          : null,
        allocations: suggestion.allocations.map(allocation =>
          _.pick(allocation, ALLOCATION_FIELDS),
        ),
      },
    });

  async function confirmSuggestion() {
    await confirmDeposit(line, suggestion);
    onConfirmed();
  }

  // Only the bank's advice has the amount that the client sent, and the charges.
  if (suggestion?.kind === 'remittance') {
    return (
      <Button
        variant="main"
        label={t('remittances.review')}
        onPress={editAllocations}
      />
    );
  }
  if (suggestion?.correction) {
    const {receiptId, amount} = suggestion.correction;
    return (
      <ButtonRow>
        {isPositive(suggestion.difference) && (
          <Button
            variant="secondary"
            label={t('bankLines.linkPart')}
            onPress={confirmSuggestion}
          />
        )}
        <Button
          variant="main"
          label={t('bankLines.correct')}
          onPress={() =>
            openEditor({replacesId: receiptId, values: {receivedInr: amount}})
          }
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.edit')}
        isDisabled={!suggestion || suggestion.receiptIds.length > 0}
        onPress={editAllocations}
      />
      <Button
        variant="main"
        label={t('bankLines.confirm')}
        isDisabled={!suggestion}
        onPress={confirmSuggestion}
      />
    </ButtonRow>
  );
};
