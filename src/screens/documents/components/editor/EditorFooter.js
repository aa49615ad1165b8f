import {sumTax} from '@kaambahi/domain/documents/breakdown';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, ButtonRow, SubmitButton} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {isTextLarge, spacing} from '~theme';

const SubmitButtons = memo(({issueLabel}) => {
  const {t} = useTranslation();

  return (
    <ButtonRow>
      <SubmitButton
        intent="draft"
        variant="secondary"
        label={t('documents.editor.saveDraft')}
      />
      <SubmitButton intent="issue" label={issueLabel} />
    </ButtonRow>
  );
});

export const EditorFooter = ({issueLabel}) => {
  const {t} = useTranslation();
  const totals = useFormSelector(form => form.totals);
  const tax = sumTax(totals);

  return (
    <>
      <View accessible style={styles.total}>
        <View style={isTextLarge() ? styles.wholeLabel : styles.label}>
          <AppText variant="label">{t('documents.totals.total')}</AppText>
          {isPositive(tax) && !isTextLarge() && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {t('documents.editor.includedTax', {
                amount: formatMoney(tax, totals.currency),
              })}
            </AppText>
          )}
        </View>
        <Amount
          variant="section"
          value={totals.total}
          currency={totals.currency}
          style={styles.amount}
        />
      </View>
      <SubmitButtons issueLabel={issueLabel} />
    </>
  );
};

const styles = StyleSheet.create({
  total: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  wholeLabel: {flexGrow: 1},
  amount: {flexShrink: 1},
});
