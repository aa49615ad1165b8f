import Inbox from 'lucide-react-native/icons/inbox';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '~theme';
import {Button} from '../buttons/Button';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';

/** Use `isCompact` inside a card. */
export const EmptyState = ({
  icon = Inbox,
  tone,
  message,
  action,
  secondaryAction,
  isCompact,
}) => (
  <View style={[styles.container, isCompact && styles.compact]}>
    <IconBadge
      icon={icon}
      tone={tone}
      size={isCompact ? sizes.avatar : sizes.avatarLarge}
    />
    <AppText color="textSecondary" align="center">
      {message}
    </AppText>
    {(action || secondaryAction) && (
      <View style={styles.buttons}>
        {action && (
          <Button
            variant={isCompact ? 'secondary' : 'primary'}
            style={styles.button}
            {...action}
          />
        )}
        {secondaryAction && (
          <Button
            variant="secondary"
            style={styles.button}
            {...secondaryAction}
          />
        )}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: {flexGrow: 0, gap: spacing.sm, paddingVertical: spacing.md},
  button: {maxWidth: '100%'},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
});
