import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, textVariants} from '~theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Footnote} from './Footnote';
import {IconBadge} from './IconBadge';
import {TILE_PADDING} from './tileLayout';

export const TileLayoutContext = createContext({
  fontSize: textVariants.figure.fontSize,
  showsIcons: true,
});

export const FigureTile = ({
  label,
  value,
  icon,
  tone,
  caption,
  captionTone,
  footnote,
  onPress,
}) => {
  const {fontSize, showsIcons} = useContext(TileLayoutContext);

  return (
    <Card accessible onPress={onPress} style={styles.tile}>
      <View style={styles.heading}>
        <AppText
          variant="captionMedium"
          color="textSecondary"
          style={styles.label}>
          {label}
        </AppText>
        {icon && showsIcons && (
          <IconBadge icon={icon} tone={tone} size={sizes.avatarSmall} />
        )}
      </View>
      <AppText
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{fontSize}}>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary" tone={captionTone}>
          {caption}
        </AppText>
      ) : null}
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {flex: 1, gap: spacing.xxs, padding: TILE_PADDING},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // Two lines, so that values align when a neighbour's label wraps.
    minHeight: 2 * textVariants.captionMedium.lineHeight,
  },
  label: {flex: 1},
});
