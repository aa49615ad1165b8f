import {
  getNumberingFormSchema,
  NUMBER_SERIES,
} from '@kaambahi/domain/organisation/form';
import {Page, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisationRequest} from '~hooks/settings/useOrganisationRequest';
import {useOrganisation} from '~hooks/useSession';
import {FinancialYearField} from '~screens/organisation/components/NumberingFields';
import {OrganisationFormPage} from './components/OrganisationFormPage';
import {SeriesSection} from './components/SeriesSection';

export const NumberingScreen = () => {
  const {t} = useTranslation();
  const {startedSeries} = useOrganisation();
  const request = useOrganisationRequest();
  const title = t('settings.numbering.title');

  // The form reads the sequences once, so it waits for the current ones.
  if (request.isLoading) {
    return <Page isCompact title={title} request={request} />;
  }
  return (
    <OrganisationFormPage title={title} getSchema={getNumberingFormSchema}>
      {NUMBER_SERIES.map(series => (
        <SeriesSection key={series.type} series={series} />
      ))}
      <Section title={t('settings.numbering.financialYear')}>
        <FinancialYearField isFixed={startedSeries.length > 0} />
      </Section>
    </OrganisationFormPage>
  );
};
