import {formatCompactRupees} from '@kaambahi/domain/figureFormats';
import {formatRupees, isGreater, ZERO} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {useNavigation} from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import {
  EmptyState,
  FigureTile,
  Footnote,
  ListRow,
  Notice,
  TileGrid,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PagedSection} from './PagedSection';

const isLoss = ({margin}) => isGreater(ZERO, margin);

const hasPercent = row => row.marginPercent !== null && !isLoss(row);

const ProjectMarginRow = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id} = project;

  return id ? (
    <ListRow
      title={project.name}
      amount={project.margin}
      valueTone={isLoss(project) ? 'danger' : undefined}
      subtitle={t('reports.margin.figures', {
        revenue: formatCompactRupees(Number(project.revenue)),
        cost: formatCompactRupees(Number(project.cost)),
      })}
      caption={hasPercent(project) ? `${project.marginPercent}%` : undefined}
      onPress={() => navigation.navigate('Project', {id, tabKey: 'billing'})}
    />
  ) : (
    <ListRow title={t('reports.margin.noProject')} amount={project.margin} />
  );
};

export const MarginReport = ({report: {totals, projects}}) => {
  const {t} = useTranslation();

  if (projects.length === 0) {
    return <EmptyState icon={TrendingUp} message={t('reports.margin.empty')} />;
  }
  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('reports.margin.total')}
          value={formatRupees(totals.margin)}
          caption={
            hasPercent(totals)
              ? t('timeBilling.margin.percent', {percent: totals.marginPercent})
              : undefined
          }
          icon={TrendingUp}
          tone={isLoss(totals) ? 'danger' : 'success'}
        />
        <FigureTile
          label={t('reports.margin.cost')}
          value={formatRupees(totals.cost)}
          caption={t('reports.margin.costBasis')}
          icon={Wallet}
          tone="info"
        />
      </TileGrid>
      {totals.uncostedMinutes > 0 && (
        <Notice
          tone="warning"
          message={t('timeBilling.margin.uncosted', {
            duration: formatDuration(totals.uncostedMinutes),
          })}
        />
      )}
      <PagedSection
        title={t('reports.margin.title')}
        rows={projects}
        renderRow={project => (
          <ProjectMarginRow key={String(project.id)} project={project} />
        )}
      />
      <Footnote>{t('reports.margin.definition')}</Footnote>
    </>
  );
};
