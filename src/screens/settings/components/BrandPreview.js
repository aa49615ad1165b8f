import {formatRupees} from '@kaambahi/domain/money';
import {getBrandPalette} from '@kaambahi/domain/organisation/brand';
import {COLORS as PRINT_COLORS} from '@kaambahi/domain/print/theme';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {radii, sizes, spacing} from '~theme';
import {useChosenColor} from './useChosenColor';

const SAMPLE_AMOUNT = '59000.00';

// It depicts a page, so it does not follow the system's text size.
const PageText = ({color, variant = 'caption', style, ...props}) => (
  <AppText
    allowFontScaling={false}
    numberOfLines={1}
    variant={variant}
    style={[{color}, style]}
    {...props}
  />
);

const Row = ({label, value, fill, ...textProps}) => (
  <View style={[styles.row, {backgroundColor: fill}]}>
    <PageText {...textProps}>{label}</PageText>
    <PageText {...textProps}>{value}</PageText>
  </View>
);

const PageImage = ({uri, style}) =>
  uri ? <Image source={{uri}} resizeMode="contain" style={style} /> : null;

/** A miniature invoice in the form's colour, with the palette that the PDF uses. */
export const BrandPreview = ({logoUri, signatureUri}) => {
  const {t} = useTranslation();
  const {name} = useOrganisation();
  const palette = getBrandPalette({brandColor: useChosenColor()});
  const amount = formatRupees(SAMPLE_AMOUNT);

  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.brand.preview.label')}
      style={styles.page}>
      <View style={[styles.band, {backgroundColor: palette.fill}]} />
      <View style={styles.letterhead}>
        <PageImage uri={logoUri} style={styles.logo} />
        <PageText
          variant="label"
          color={palette.heading}
          numberOfLines={2}
          style={styles.name}>
          {name}
        </PageText>
        <PageText variant="title" color={palette.title}>
          {t('documents.types.invoice.name')}
        </PageText>
      </View>
      <View>
        <Row
          label={t('documents.lines.description')}
          value={t('settings.brand.preview.amount')}
          fill={palette.fill}
          color={palette.onFill}
        />
        <Row
          label={t('settings.brand.preview.line')}
          value={amount}
          color={PRINT_COLORS.text}
        />
      </View>
      <View style={styles.side}>
        <Row
          variant="strong"
          label={t('documents.totals.total')}
          value={amount}
          fill={palette.highlight}
          color={palette.onHighlight}
        />
        <View style={styles.signatureLine}>
          <PageImage uri={signatureUri} style={styles.signature} />
        </View>
        <PageText color={PRINT_COLORS.secondary}>
          {t('organisation.fields.signatoryName')}
        </PageText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: PRINT_COLORS.hairline,
    backgroundColor: PRINT_COLORS.white,
  },
  band: {
    height: sizes.bar,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
  letterhead: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  logo: {width: sizes.avatar, height: sizes.avatar},
  name: {flex: 1},
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  side: {alignSelf: 'flex-end', gap: spacing.xs},
  signatureLine: {
    height: sizes.avatar,
    borderBottomWidth: sizes.border,
    borderColor: PRINT_COLORS.hairline,
  },
  signature: {flex: 1, width: sizes.field},
});
