import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {Image, StyleSheet, View} from 'react-native';
import {Button, IconBadge, IconButton} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {usePickImage} from '~hooks/organisation/usePickImage';
import {radii, sizes, spacing} from '~theme';

/** `kind` is `logo` or `signature`. `onChange` gets the picked file, or null. If it returns a promise, the button shows its progress and failure. */
export const ImagePicker = ({kind, imageUri, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const pickImage = usePickImage();

  async function chooseImage() {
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
          aria-label={t(`organisation.${kind}.label`)}
          source={{uri: imageUri}}
          resizeMode="contain"
          // White in both palettes, like the page that it is printed on.
          style={[
            styles.image,
            kind === 'signature' && styles.wide,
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
            imageUri
              ? `organisation.${kind}.change`
              : `organisation.${kind}.add`,
          )}
          onPress={chooseImage}
        />
      </View>
      {imageUri ? (
        <IconButton
          icon={Trash}
          label={t(`organisation.${kind}.remove`)}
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
  image: {
    width: sizes.avatarLarge,
    height: sizes.avatarLarge,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  wide: {width: sizes.thumbnail},
  button: {flexGrow: 1, maxWidth: '100%'},
});
