import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {BOARD_GUTTER} from './boardLayout';

// Above this scale, the four labels do not fit one row.
const MAX_TAB_FONT_SCALE = 1.3;

/** The four column headings with their counts, which stay in view as the board scrolls. */
export const ColumnTabs = memo(({columns, value, onChange, hasEqualWidths}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View role="tablist" style={styles.tabs}>
      {TASK_STATUSES.map(status => {
        const isSelected = status === value;
        const label = t(`tasks.statuses.${status}`);
        const count = columns[status].length;
        return (
          <Touchable
            key={status}
            role="tab"
            aria-selected={isSelected}
            aria-label={t('tasks.board.column', {label, count})}
            onPress={() => onChange(status)}
            style={[
              styles.tab,
              hasEqualWidths && styles.equalWidth,
              {
                backgroundColor: isSelected ? colors.primary : colors.card,
                borderColor: isSelected ? colors.primary : colors.hairline,
              },
            ]}>
            <AppText
              variant="button"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
              color={isSelected ? 'onPrimary' : 'text'}>
              {count}
            </AppText>
            <AppText
              variant="captionMedium"
              align="center"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
              color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: BOARD_GUTTER,
    paddingVertical: spacing.md,
  },
  equalWidth: {flexBasis: 0},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
});
