import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {AppText} from './AppText';

export const Timeline = ({events}) => {
  const {colors, tones} = useTheme();

  return (
    <View role="list">
      {events.map(({title, caption, note, tone = 'neutral'}, index) => {
        const hasNext = index < events.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.dot, {backgroundColor: tones[tone].text}]} />
              {hasNext && (
                <View
                  style={[styles.line, {backgroundColor: colors.hairline}]}
                />
              )}
            </View>
            <View style={[styles.texts, hasNext && styles.spaced]}>
              <AppText variant="bodyMedium">
                {preventNumberBreaks(title)}
              </AppText>
              {note ? <AppText>{note}</AppText> : null}
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  event: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs},
  dot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.round},
  line: {flex: 1, width: sizes.indicator},
  texts: {flex: 1},
  spaced: {paddingBottom: spacing.lg},
});
