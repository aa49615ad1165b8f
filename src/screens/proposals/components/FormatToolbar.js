import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useLinkPrompt} from '~hooks/proposals/useLinkPrompt';
import {radii, sizes, spacing} from '~theme';

const FORMAT_ICONS = {
  bold: Bold,
  italic: Italic,
  heading: Heading,
  bulletList: List,
  numberedList: ListOrdered,
  link: Link,
};

/** `onToggle` receives the format and, for a new link, its URL. */
export const FormatToolbar = ({activeFormats, onToggle}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const promptForUrl = useLinkPrompt();

  async function addLink() {
    const url = await promptForUrl();
    if (url) {
      onToggle('link', url);
    }
  }

  function renderButton([format, icon]) {
    const isActive = activeFormats.includes(format);
    return (
      <Touchable
        key={format}
        role="checkbox"
        aria-checked={isActive}
        aria-label={t(`proposals.richText.formats.${format}`)}
        onPress={
          format === 'link' && !isActive ? addLink : () => onToggle(format)
        }
        style={[styles.button, isActive && {backgroundColor: colors.primary}]}>
        <Icon icon={icon} color={isActive ? 'onPrimary' : 'text'} />
      </Touchable>
    );
  }

  return (
    <View
      role="toolbar"
      aria-label={t('proposals.richText.toolbar')}
      style={styles.toolbar}>
      {Object.entries(FORMAT_ICONS).map(renderButton)}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
  },
});
