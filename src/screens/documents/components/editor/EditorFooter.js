import {sumTax} from '@kaambahi/domain/documents/breakdown';
import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, ButtonRow, SubmitButton} from '~components';
import {spacing} from '~theme';

export const EditorFooter = ({totals, issueLabel}) => {
  const {t} = useTranslation();
  const tax = sumTax(totals);

  return (
    <>
      <View accessible style={styles.total}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {isPositive(tax)
            ? t('documents.editor.totalWithTax', {amount: formatRupees(tax)})
            : t('documents.totals.total')}
        </AppText>
        <Amount variant="section" value={totals.total} />
      </View>
      <ButtonRow>
        <SubmitButton
          intent="draft"
          variant="secondary"
          label={t('documents.editor.saveDraft')}
        />
        <SubmitButton intent="issue" label={issueLabel} />
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  total: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
