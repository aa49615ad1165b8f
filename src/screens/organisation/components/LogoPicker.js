import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {Image, StyleSheet, View} from 'react-native';
import {Button, IconBadge, IconButton} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {usePickImage} from '~hooks/organisation/usePickImage';
import {radii, sizes, spacing} from '~theme';

/** `onChange` gets the picked file, or null. If it returns a promise, the button shows its progress and failure. */
export const LogoPicker = ({imageUri, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const pickImage = usePickImage();

  async function chooseLogo() {
    const file = await pickImage();
    if (file) {
      await onChange(file);
    }
  }

  return (
    <View style={styles.row}>
      {imageUri ? (
        <Image
          accessible
          aria-label={t('organisation.logo.label')}
          source={{uri: imageUri}}
          resizeMode="contain"
          // White in both palettes, like the page that it is printed on.
          style={[
            styles.logo,
            {backgroundColor: colors.onHeader, borderColor: colors.hairline},
          ]}
        />
      ) : (
        <IconBadge icon={ImagePlus} size={sizes.avatarLarge} />
      )}
      <View style={styles.button}>
        <Button
          variant="secondary"
          label={t(
            imageUri ? 'organisation.logo.change' : 'organisation.logo.add',
          )}
          onPress={chooseLogo}
        />
      </View>
      {imageUri ? (
        <IconButton
          icon={Trash}
          label={t('organisation.logo.remove')}
          color="danger"
          onPress={() => onChange(null)}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  logo: {
    width: sizes.avatarLarge,
    height: sizes.avatarLarge,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  button: {flexGrow: 1, maxWidth: '100%'},
});
