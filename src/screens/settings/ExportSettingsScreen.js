import {getLutYear, listLutYears} from '@kaambahi/domain/gst/supply';
import _ from 'lodash';
import {AppText, Section, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {OrganisationFormPage} from './components/OrganisationFormPage';

/** Params: `{year?}`, the LUT year to offer first. */
export const ExportSettingsScreen = ({route}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const today = useToday();
  const firstYear = route.params?.year ?? getLutYear(today);
  const years = _.union(
    [firstYear],
    listLutYears(organisation, today).sort().reverse(),
  );

  return (
    <OrganisationFormPage title={t('supplies.settings.title')}>
      {organisation.gstin && (
        <Section title={t('supplies.lut.title')}>
          <AppText variant="caption" color="textSecondary">
            {t('supplies.lut.explanation')}
          </AppText>
          {years.map(year => (
            <TextField
              key={year}
              isOptional
              name={`lutNumbers.${year}`}
              preset="uppercase"
              label={t('supplies.lut.forYear', {year})}
            />
          ))}
        </Section>
      )}
      <Section title={t('supplies.settings.payment')}>
        <TextField
          isOptional
          name="bankSwift"
          preset="uppercase"
          label={t('organisation.fields.bankSwift')}
          hint={t('organisation.hints.bankSwift')}
        />
        <TextField
          isOptional
          name="foreignPaymentDetails"
          preset="multiline"
          label={t('organisation.fields.foreignPaymentDetails')}
          hint={t('organisation.hints.foreignPaymentDetails')}
        />
      </Section>
    </OrganisationFormPage>
  );
};
