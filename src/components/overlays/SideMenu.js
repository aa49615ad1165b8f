import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';
import {IconButton} from '../buttons/IconButton';
import {AppText} from '../content/AppText';
import {Avatar} from '../content/Avatar';
import {Divider} from '../content/Divider';
import {MenuRow} from './MenuRow';
import {Overlay} from './Overlay';
import {ToastSlot} from './ToastSlot';

export const SideMenu = ({
  isOpen = true,
  onClose,
  profile,
  groups,
  footerEntry,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  const renderEntry = entry => (
    <MenuRow
      key={entry.label}
      entry={entry}
      onPress={() => {
        onClose();
        entry.onPress();
      }}
    />
  );

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay placement="left" label={t('common.menu')} onClose={onClose}>
      <View
        style={[
          styles.panel,
          {backgroundColor: colors.card, paddingBottom: insets.bottom},
        ]}>
        <View
          style={[
            styles.profile,
            {
              backgroundColor: colors.header,
              paddingTop: insets.top + spacing.lg,
            },
          ]}>
          <Avatar name={profile.name} isAccent />
          <View style={styles.names}>
            <AppText variant="button" color="onHeader" numberOfLines={2}>
              {profile.name}
            </AppText>
            <AppText
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={2}>
              {profile.subtitle}
            </AppText>
          </View>
          <IconButton
            icon={X}
            label={t('common.close')}
            color="onHeader"
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerStyle={styles.groups}>
          {groups
            .filter(group => group.entries.length > 0)
            .map((group, index) => (
              <View key={index}>
                {group.title ? (
                  <AppText
                    variant="captionMedium"
                    color="textSecondary"
                    role="heading"
                    aria-level={2}
                    style={styles.groupTitle}>
                    {group.title}
                  </AppText>
                ) : null}
                {group.entries.map(renderEntry)}
              </View>
            ))}
        </ScrollView>
        <ToastSlot />
        {footerEntry && (
          <>
            <Divider />
            {renderEntry(footerEntry)}
          </>
        )}
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  panel: {flex: 1, width: sizes.sideMenu, maxWidth: '86%'},
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  names: {flex: 1, marginLeft: spacing.md},
  groups: {gap: spacing.sm, paddingVertical: spacing.sm},
  groupTitle: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
});
