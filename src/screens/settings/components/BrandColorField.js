import {
  getBrandPalette,
  SUGGESTED_COLORS,
} from '@kaambahi/domain/organisation/brand';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {ControlFrame, TextField, Touchable} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {useChosenColor} from './useChosenColor';

const SWATCHES = Object.entries({standard: null, ...SUGGESTED_COLORS});

const Swatch = ({name, brandColor}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const setValue = useFormSelector(form => form.setValue);
  const isSelected = useChosenColor() === brandColor;
  const {fill, onFill} = getBrandPalette({brandColor});

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`settings.brand.colors.${name}`)}
      onPress={() => setValue('brandColor', brandColor ?? '')}
      style={styles.cell}>
      <View
        aria-hidden
        style={[
          styles.swatch,
          {backgroundColor: fill, borderColor: colors.hairline},
        ]}>
        {isSelected && <Check size={sizes.icon} color={onFill} />}
      </View>
    </Touchable>
  );
};

export const BrandColorField = () => {
  const {t} = useTranslation();
  const label = t('settings.brand.color');

  return (
    <>
      <ControlFrame label={label}>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {SWATCHES.map(([name, brandColor]) => (
            <Swatch key={name} name={name} brandColor={brandColor} />
          ))}
        </View>
      </ControlFrame>
      <TextField
        name="brandColor"
        preset="uppercase"
        label={t('settings.brand.code')}
        hint={t('settings.brand.codeHint')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  cell: {width: '20%', alignItems: 'center'},
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    borderWidth: sizes.border,
  },
});
