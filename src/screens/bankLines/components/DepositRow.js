import {formatDate} from '@kaambahi/domain/dateFormats';
import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {findShownSuggestion} from '@kaambahi/domain/listings/bankLines';
import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, ListRow, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmDeposit} from '~hooks/bankLines/useConfirmDeposit';
import {spacing} from '~theme';
import {useDepositPill} from '~hooks/bankLines/useDepositPill';

const Explanation = ({line, suggestion: {explanation, allocations}}) => (
  <View style={styles.explanation}>
    <AppText>{preventNumberBreaks(explanation)}</AppText>
    {allocations.length > 1 && (
      <AppText variant="captionMedium" numberOfLines={2}>
        {preventNumberBreaks(_.map(allocations, 'invoiceNumber').join(', '))}
      </AppText>
    )}
    <AppText variant="caption" color="textSecondary" numberOfLines={2}>
      {line.narration}
    </AppText>
  </View>
);

const ConfirmButton = ({line, suggestion}) => {
  const {t} = useTranslation();
  const confirmDeposit = useConfirmDeposit();

  return (
    <Button
      variant="secondary"
      icon={Check}
      label={t('bankLines.confirm')}
      aria-label={t('bankLines.confirmFrom', {
        amount: formatRupees(line.unmatchedAmount),
        name: suggestion.clientName,
      })}
      style={styles.button}
      onPress={() => confirmDeposit(line, suggestion)}
    />
  );
};

/** A guess is neither named nor explained in the list, and only a certain match is confirmed there. */
export const DepositRow = memo(({line}) => {
  const navigation = useNavigation();
  const pill = useDepositPill(line);
  const suggestion = findShownSuggestion(line);

  return (
    <>
      <Touchable onPress={() => navigation.navigate('Deposit', {id: line.id})}>
        <ListRow
          title={suggestion?.clientName ?? line.clientName ?? line.narration}
          amount={line.status === 'open' ? line.unmatchedAmount : line.amount}
          pill={pill}
          caption={formatDate(line.date)}
        />
        {suggestion && <Explanation line={line} suggestion={suggestion} />}
      </Touchable>
      {suggestion?.isCertain && (
        <ConfirmButton line={line} suggestion={suggestion} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  explanation: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  button: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});
