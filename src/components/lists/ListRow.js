import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowerThan} from '~hooks/useIsNarrowerThan';
import {
  estimateMinTextWidth,
  isTextLarge,
  sizes,
  spacing,
  textVariants,
} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {Amount} from '../content/Amount';
import {AppText} from '../content/AppText';
import {Avatar} from '../content/Avatar';
import {Icon} from '../content/Icon';
import {IconBadge} from '../content/IconBadge';
import {StatusPill} from '../content/StatusPill';
import {UnsentMarker} from '../content/UnsentMarker';

const MAX_SHORT_CAPTION_LENGTH = 12;
// On a narrower screen, the title needs the avatar's space.
const MIN_WIDTH_FOR_AVATAR = 360;

const RowAvatar = ({name}) =>
  useIsNarrowerThan(MIN_WIDTH_FOR_AVATAR) ? null : <Avatar name={name} />;

/** Reserves the width of the longest word, so that the figure moves below the title before that word breaks. */
function getTitleBasis(title) {
  if (isTextLarge()) {
    return '100%';
  }
  return estimateMinTextWidth(title, textVariants.bodyMedium.fontSize);
}

const getMaxLineCount = () => (isTextLarge() ? 4 : 2);

/** A short caption stays under the figure that it explains, and the subtitle wraps beside it. */
const isCaptionPinned = ({caption, pill, isUnsent}) =>
  caption?.length <= MAX_SHORT_CAPTION_LENGTH &&
  !pill &&
  !isUnsent &&
  !isTextLarge();

/** `trailing` stands outside the pressable area, so it can be a button. */
export const ListRow = ({
  title,
  subtitle,
  warning,
  pill,
  amount,
  currency,
  value,
  valueTone,
  caption,
  captionTone,
  avatarName,
  icon,
  iconTone,
  trailing,
  showsChevron,
  isUnsent,
  onPress,
}) => {
  const row = (
    <Touchable
      accessible
      onPress={onPress}
      style={[styles.row, trailing && styles.besideTrailing]}>
      {avatarName ? <RowAvatar name={avatarName} /> : null}
      {icon && !isTextLarge() && <IconBadge icon={icon} tone={iconTone} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="bodyMedium"
            numberOfLines={getMaxLineCount()}
            style={[styles.title, {flexBasis: getTitleBasis(title)}]}>
            {title}
          </AppText>
          {amount ? (
            <Amount
              value={amount}
              currency={currency}
              tone={valueTone}
              style={styles.figure}
            />
          ) : null}
          {value ? (
            <AppText
              variant="strong"
              tone={valueTone}
              align="right"
              style={styles.figure}>
              {value}
            </AppText>
          ) : null}
        </View>
        {pill || subtitle || warning || caption || isUnsent ? (
          <View
            style={[
              styles.details,
              isCaptionPinned({caption, pill, isUnsent}) && styles.pinned,
            ]}>
            {pill && <StatusPill {...pill} />}
            {subtitle ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={getMaxLineCount()}
                style={styles.subtitle}>
                {subtitle}
              </AppText>
            ) : null}
            {warning ? (
              <AppText variant="caption" tone="warning">
                {warning}
              </AppText>
            ) : null}
            {isUnsent && <UnsentMarker record={{isUnsent}} />}
            {caption ? (
              <AppText
                variant="caption"
                color="textSecondary"
                tone={captionTone}
                style={styles.caption}>
                {caption}
              </AppText>
            ) : null}
          </View>
        ) : null}
      </View>
      {showsChevron && <Icon icon={ChevronRight} />}
    </Touchable>
  );

  return trailing ? (
    <View style={styles.container}>
      {row}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  ) : (
    row
  );
};

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  besideTrailing: {flex: 1, paddingRight: spacing.xs},
  lines: {flex: 1, gap: spacing.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: {flexGrow: 1, maxWidth: '100%'},
  figure: {maxWidth: '65%'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  pinned: {flexWrap: 'nowrap', alignItems: 'flex-start'},
  // No flexGrow: Yoga squeezes a lone child that grows and shrinks, instead of wrapping.
  subtitle: {flexShrink: 1},
  caption: {flexShrink: 0, maxWidth: '100%', marginLeft: 'auto'},
  trailing: {paddingRight: spacing.sm},
});
