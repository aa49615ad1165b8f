import {formatRate} from '@kaambahi/domain/figureFormats';
import {getCompletionRate, getOnTimeRate} from '@kaambahi/domain/performance';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {EmptyState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {BreakdownSections} from './BreakdownSections';
import {RateSection} from './RateSection';

const COMPLETION_FIELDS = ['completedCount', 'openCount'];
const ON_TIME_FIELDS = ['onTimeCount', 'lateCount'];

export const TasksReport = ({report}) => {
  const {t} = useTranslation();
  const {totals} = report;
  const getLabel = field => t(`reports.tasks.${field}`);
  const getFigure = field => ({label: getLabel(field), value: totals[field]});
  const toBar = row => ({
    figure: t('reports.tasks.barFigure', {
      completed: row.completedCount,
      total: row.taskCount,
    }),
    values: COMPLETION_FIELDS.map(field => row[field]),
    caption: t('reports.tasks.barCaption', {
      context: row.onTimeRate === null ? 'noOnTimeRate' : undefined,
      completionRate: formatRate(getCompletionRate(row)),
      onTimeRate: formatRate(getOnTimeRate(row)),
    }),
  });

  if (totals.taskCount === 0) {
    return <EmptyState icon={ListChecks} message={t('reports.tasks.empty')} />;
  }
  return (
    <>
      <RateSection
        title={t('reports.tasks.completionRate')}
        rate={getCompletionRate(totals)}
        figures={COMPLETION_FIELDS.map(getFigure)}
        definition={t('reports.tasks.completionDefinition')}
      />
      <RateSection
        title={t('reports.tasks.onTimeRate')}
        rate={getOnTimeRate(totals)}
        figures={ON_TIME_FIELDS.map(getFigure)}
        definition={t('reports.tasks.onTimeDefinition')}
      />
      <BreakdownSections
        report={report}
        seriesLabels={COMPLETION_FIELDS.map(getLabel)}
        toBar={toBar}
      />
    </>
  );
};
