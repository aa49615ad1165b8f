import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {
  formatNextNumber,
  splitSeriesNumber,
} from '@kaambahi/domain/imports/series';
import {
  getYearLabel,
  hasSeriesStarted,
  previewNextNumber,
} from '@kaambahi/domain/organisation/form';
import {View} from 'react-native';
import {AppText, Divider, FieldRow, Section, TextField} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useLastImportedNumber} from '~hooks/imports/useImports';
import {useOrganisation} from '~hooks/useSession';
import {
  PREFIX_FIELD_WIDTH,
  PrefixField,
} from '~screens/organisation/components/NumberingFields';

export const SeriesSection = ({series}) => {
  const {t} = useTranslation();
  const {values} = useFormContext();
  const organisation = useOrganisation();
  const financialYear = getYearLabel(values);
  const hasStarted = hasSeriesStarted(organisation, series, financialYear);
  const typedNumber = previewNextNumber(values, series);
  const typed = splitSeriesNumber(typedNumber ?? '');
  const lastImported = useLastImportedNumber({
    prefix: typed?.prefix ?? organisation[series.prefixName],
    financialYear,
  });
  const reachesImported = lastImported?.sequence >= typed?.sequence;
  const nextNumber =
    reachesImported && !hasStarted
      ? formatNextNumber({...typed, sequence: lastImported.sequence})
      : typedNumber;

  return (
    <Section title={t(`settings.numbering.${series.type}.title`)}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {t(`settings.numbering.${series.type}.preview`)}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {nextNumber ?? '—'}
        </AppText>
        {reachesImported && (
          <AppText variant="caption" color="textSecondary">
            {preventNumberBreaks(
              t('imports.numbering.lastUsed', {number: lastImported.number}),
            )}
          </AppText>
        )}
      </View>
      <Divider />
      <FieldRow minFieldWidth={PREFIX_FIELD_WIDTH}>
        <PrefixField name={series.prefixName} />
        <TextField
          name={series.sequenceName}
          label={t(`settings.numbering.${series.type}.sequence`)}
          preset="integer"
          isDisabled={hasStarted}
        />
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t(
          hasStarted
            ? 'settings.numbering.started'
            : 'settings.numbering.notStarted',
          {financialYear},
        )}
      </AppText>
    </Section>
  );
};
