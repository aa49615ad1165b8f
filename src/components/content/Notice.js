import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {isTextLarge, radii, spacing} from '~theme';
import {TextButton} from '../buttons/TextButton';
import {AppText} from './AppText';
import {Icon, TONE_ICONS} from './Icon';

export const Notice = ({
  title,
  message,
  tone = 'info',
  icon,
  action,
  style,
}) => {
  const {tones} = useTheme();

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        !isTextLarge() && styles.row,
        {backgroundColor: tones[tone].tint},
        style,
      ]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={!isTextLarge() && styles.texts}>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText tone={tone}>{message}</AppText> : null}
        {action && <TextButton {...action} tone={tone} style={styles.action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  row: {flexDirection: 'row'},
  texts: {flex: 1},
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
