import {formatDate} from '@kaambahi/domain/dateFormats';
import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {formatRupees, isPositive} from '@kaambahi/domain/money';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, Card, Divider, Icon} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

const MAX_ROW_COUNT = 6;

const InvoiceShare = ({
  allocation: {invoiceNumber, invoiceDate, amount, tds},
  currency,
}) => {
  const {t} = useTranslation();

  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        <AppText variant="bodyMedium">{invoiceNumber}</AppText>
        {invoiceDate ? (
          <AppText variant="caption" color="textSecondary">
            {formatDate(invoiceDate)}
          </AppText>
        ) : null}
      </View>
      <View style={styles.grow}>
        <Amount value={amount} currency={currency} />
        {isPositive(tds) && (
          <AppText variant="caption" color="textSecondary" align="right">
            {t('payments.tds.plus', {amount: formatRupees(tds)})}
          </AppText>
        )}
      </View>
    </View>
  );
};

export const SuggestionCard = ({suggestion, isSelected, onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {clientName, explanation, reasons, allocations} = suggestion;
  const hiddenCount = allocations.length - MAX_ROW_COUNT;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={isSelected && {borderColor: colors.primary}}
      onPress={onPress}>
      <View style={styles.heading}>
        <Icon
          icon={isSelected ? CircleDot : Circle}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <AppText variant="strong" style={styles.name}>
          {clientName}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText>{preventNumberBreaks(explanation)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {reasons.join(' ')}
        </AppText>
      </View>
      {allocations.length > 0 && <Divider />}
      {allocations.slice(0, MAX_ROW_COUNT).map(allocation => (
        <InvoiceShare
          key={allocation.paymentId ?? allocation.invoiceId}
          allocation={allocation}
          currency={suggestion.currency}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('bankLines.moreInvoices', {count: hiddenCount})}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
  texts: {gap: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  grow: {flexGrow: 1},
});
