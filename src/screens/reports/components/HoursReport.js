import {formatRate} from '@kaambahi/domain/figureFormats';
import {getUtilisation} from '@kaambahi/domain/performance';
import {formatDuration} from '@kaambahi/domain/time/durations';
import Clock from 'lucide-react-native/icons/clock';
import {EmptyState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {BreakdownSections} from './BreakdownSections';
import {RateSection} from './RateSection';

const SERIES_FIELDS = ['billableMinutes', 'nonBillableMinutes'];

export const HoursReport = ({report}) => {
  const {t} = useTranslation();
  const {totals} = report;
  const getLabel = field => t(`reports.hours.${field}`);
  const toBar = row => ({
    figure: formatDuration(row.minutes),
    values: SERIES_FIELDS.map(field => row[field]),
    caption: t('reports.hours.barCaption', {
      duration: formatDuration(row.billableMinutes),
      rate: formatRate(getUtilisation(row)),
    }),
  });

  if (totals.minutes === 0) {
    return <EmptyState icon={Clock} message={t('reports.hours.empty')} />;
  }
  return (
    <>
      <RateSection
        title={t('reports.hours.utilisation')}
        rate={getUtilisation(totals)}
        figures={SERIES_FIELDS.map(field => ({
          label: getLabel(field),
          value: formatDuration(totals[field]),
        }))}
        definition={t('reports.hours.definition', {
          duration: formatDuration(totals.minutes),
        })}
      />
      <BreakdownSections
        report={report}
        seriesLabels={SERIES_FIELDS.map(getLabel)}
        toBar={toBar}
      />
    </>
  );
};
