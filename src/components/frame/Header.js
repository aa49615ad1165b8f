import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFrame} from '~context/FrameContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {IconButton} from '../buttons/IconButton';
import {HeaderTitle} from './HeaderTitle';
import {Wordmark} from './Wordmark';

function useLeadingAction({onMenu, onBack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState(
    state => state.routes[0].key === route.key,
  );

  if (onMenu) {
    return {icon: Menu, label: t('common.openMenu'), onPress: onMenu};
  }
  if (isFirstRoute && !onBack) {
    return null;
  }
  return {
    icon: ArrowLeft,
    label: t('common.back'),
    onPress: onBack ?? navigation.goBack,
  };
}

export const Header = memo(
  ({
    title,
    subtitle,
    actions = [],
    onCreate,
    createLabel,
    onMenu,
    onBack,
    showsWordmark,
    isCompact,
  }) => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {headerAccessory} = useFrame();
    const insets = useSafeAreaInsets();
    const leadingAction = useLeadingAction({onMenu, onBack});
    const buttons = [leadingAction, ...actions, headerAccessory, onCreate];
    const titles = (
      <HeaderTitle
        title={title}
        subtitle={subtitle}
        isCompact={isCompact}
        buttonCount={showsWordmark ? 0 : buttons.filter(Boolean).length}
      />
    );

    return (
      <View
        style={[
          styles.header,
          isCompact && styles.compact,
          {
            backgroundColor: colors.header,
            paddingTop: insets.top + (isCompact ? spacing.sm : spacing.md),
          },
        ]}>
        <View style={styles.bar}>
          {leadingAction && <IconButton color="onHeader" {...leadingAction} />}
          <View style={[styles.center, !leadingAction && styles.inset]}>
            {showsWordmark ? <Wordmark /> : titles}
          </View>
          {actions.filter(Boolean).map(action => (
            <IconButton key={action.label} color="onHeader" {...action} />
          ))}
          {headerAccessory}
          {onCreate && (
            <View style={styles.create}>
              <IconButton
                isMain
                icon={Plus}
                label={createLabel ?? t('common.create')}
                onPress={onCreate}
              />
            </View>
          )}
        </View>
        {showsWordmark && <View style={styles.inset}>{titles}</View>}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  compact: {paddingBottom: spacing.sm},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  center: {flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.md},
  inset: {paddingLeft: spacing.md, paddingRight: spacing.md},
  create: {marginLeft: spacing.xs, marginRight: spacing.md},
});
