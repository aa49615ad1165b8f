import {formatMoney, isGreater, negateMoney} from '@kaambahi/domain/money';
import {StyleSheet, View} from 'react-native';
import {DetailRow, ProgressBar, RequestState, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {StageRow} from './StageRow';

const ContractFigures = ({contract: {value, billed, remaining, currency}}) => {
  const {t} = useTranslation();
  const isExceeded = isGreater(billed, value);
  const tone = isExceeded ? 'warning' : undefined;

  return (
    <View style={styles.figures}>
      <DetailRow
        label={t('contracts.value')}
        value={formatMoney(value, currency)}
      />
      <DetailRow
        label={t('contracts.billed')}
        value={formatMoney(billed, currency)}
      />
      <DetailRow
        isStrong
        tone={tone}
        label={t(isExceeded ? 'contracts.exceeded' : 'contracts.remaining')}
        value={formatMoney(
          isExceeded ? negateMoney(remaining) : remaining,
          currency,
        )}
      />
      <ProgressBar
        fraction={billed / value}
        tone={tone}
        label={t('contracts.bar')}
      />
    </View>
  );
};

/** How much of an accepted proposal is billed, and its stages. */
export const ContractSection = ({quoteId, contract, request, action}) => {
  const {t} = useTranslation();

  return (
    <Section isList title={t('contracts.title')} action={action}>
      {contract ? (
        <ContractFigures contract={contract} />
      ) : (
        <RequestState request={request} />
      )}
      {contract?.stages.map(stage => (
        <StageRow
          key={stage.stageIndex}
          quoteId={quoteId}
          stage={stage}
          currency={contract.currency}
        />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  figures: {gap: spacing.md, padding: spacing.lg},
});
