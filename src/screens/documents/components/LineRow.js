import {calculateLineAmount} from '@kaambahi/domain/documents/totals';
import {formatRupees} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, Icon, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';

/** Shows the amount before discount and tax. A pressable row shortens its description. */
export const LineRow = ({line, index, isTaxed, icon, onPress}) => {
  const {t} = useTranslation();
  const quantity = line.minutes
    ? formatDuration(line.minutes)
    : _.compact([line.qty, line.unit]).join(' ');
  const taxDetails = _.compact([
    t('documents.lines.gstRate', {rate: line.gstRate}),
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
            numberOfLines={onPress ? 2 : undefined}
            style={styles.description}>
            {line.description}
          </AppText>
          {icon && <Icon icon={icon} size={sizes.iconSmall} />}
        </View>
        <View style={styles.figures}>
          <View style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {`${quantity} × ${formatRupees(line.unitPrice)}`}
            </AppText>
            {isTaxed && (
              <AppText variant="caption" color="textSecondary">
                {taxDetails}
              </AppText>
            )}
          </View>
          <Amount value={calculateLineAmount(line)} style={styles.amount} />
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
  description: {flex: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  details: {flexShrink: 1},
  amount: {flexGrow: 1},
});
