import {formatUnitQuantity} from '@kaambahi/domain/documents/quantities';
import {calculateLineAmount} from '@kaambahi/domain/documents/totals';
import {getZeroRateKind, isAtZeroRate} from '@kaambahi/domain/gst/rates';
import {formatMoney} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, Icon, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';

/** Shows the amount before discount and tax. A pressable row shortens its description. */
export const LineRow = ({line, index, isTaxed, currency, icon, onPress}) => {
  const {t} = useTranslation();
  const [title, ...detailLines] = _.split(line.description, '\n');
  const details = detailLines.join('\n').trim();
  const maxLineCount = onPress ? 2 : undefined;
  const quantity = line.minutes
    ? formatDuration(line.minutes)
    : formatUnitQuantity(line);
  const taxDetails = _.compact([
    isAtZeroRate(line) && getZeroRateKind(line) !== 'nil'
      ? t(`supplies.zeroRateKinds.${line.zeroRateKind}`)
      : t('documents.lines.gstRate', {rate: line.gstRate}),
    line.hsnSac && t('documents.lines.hsnSacCode', {code: line.hsnSac}),
  ]).join(' · ');

  return (
    <Touchable accessible onPress={onPress} style={styles.row}>
      <AppText color="textSecondary" style={styles.number}>
        {index + 1}
      </AppText>
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText
            variant="bodyMedium"
            numberOfLines={maxLineCount}
            style={styles.title}>
            {title}
          </AppText>
          {icon && <Icon icon={icon} size={sizes.iconSmall} />}
        </View>
        {details ? (
          <AppText variant="caption" numberOfLines={maxLineCount}>
            {details}
          </AppText>
        ) : null}
        {isTaxed && (
          <AppText variant="caption" color="textSecondary">
            {taxDetails}
          </AppText>
        )}
        <View style={styles.figures}>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.calculation}>
            {`${quantity} × ${formatMoney(line.unitPrice, currency)}`}
          </AppText>
          <Amount
            value={calculateLineAmount(line)}
            currency={currency}
            style={styles.amount}
          />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  number: {minWidth: sizes.iconSmall},
  content: {flex: 1, gap: spacing.xxs},
  heading: {flexDirection: 'row', gap: spacing.sm},
  title: {flex: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  calculation: {flexShrink: 1},
  amount: {flexGrow: 1},
});
