import X from 'lucide-react-native/icons/x';
import {Fragment} from 'react';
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

/** Each of `groups` is a list of entries. The rows are as low as a touch target may be, so that most phones need no scrolling. */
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
      isCompact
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
              paddingTop: insets.top + spacing.sm,
            },
          ]}>
          <Avatar name={profile.name} isAccent />
          <View style={styles.names}>
            <AppText variant="button" color="onHeader" numberOfLines={1}>
              {profile.name}
            </AppText>
            <AppText
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={1}>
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
        <ScrollView>
          {groups.map((entries, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <View style={styles.group}>{entries.map(renderEntry)}</View>
            </Fragment>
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
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  names: {flex: 1, marginLeft: spacing.md},
  group: {paddingVertical: spacing.xs},
});
