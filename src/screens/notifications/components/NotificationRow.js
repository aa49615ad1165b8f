import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatTime} from '@kaambahi/domain/dateFormats';
import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {StyleSheet, View} from 'react-native';
import {AppText, IconBadge, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {isTextLarge, radii, sizes, spacing} from '~theme';
import {NOTIFICATION_KINDS} from '~hooks/notifications/notificationKinds';
import {useNotificationText} from '~hooks/notifications/useNotificationText';
import {useOpenNotification} from '~hooks/notifications/useOpenNotification';

export const NotificationRow = ({notification, getDayLabel}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const getText = useNotificationText();
  const openNotification = useOpenNotification();
  const {kind, read, createdAt} = notification;
  const {icon, tone} = NOTIFICATION_KINDS[kind];
  const text = getText(notification);
  const time = `${getDayLabel(getIndiaDate(createdAt))}, ${formatTime(createdAt)}`;

  return (
    <Touchable
      aria-label={read ? undefined : t('notifications.unreadRow', {text, time})}
      onPress={() => openNotification(notification)}
      style={styles.row}>
      {!isTextLarge() && (
        <IconBadge icon={icon} tone={read ? 'neutral' : tone} />
      )}
      <View style={styles.lines}>
        <AppText
          variant={read ? 'body' : 'bodyMedium'}
          numberOfLines={isTextLarge() ? 8 : 4}>
          {preventNumberBreaks(text)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
      </View>
      <View style={[styles.dot, !read && {backgroundColor: colors.primary}]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1, gap: spacing.xxs},
  dot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.round},
});
