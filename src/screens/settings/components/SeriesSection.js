import {
  getYearLabel,
  hasSeriesStarted,
  previewNextNumber,
} from '@kaambahi/domain/organisation/form';
import {View} from 'react-native';
import {AppText, Divider, FieldRow, Section, TextField} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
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

  return (
    <Section title={t(`settings.numbering.${series.type}.title`)}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {t(`settings.numbering.${series.type}.preview`)}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {previewNextNumber(values, series) ?? '—'}
        </AppText>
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
