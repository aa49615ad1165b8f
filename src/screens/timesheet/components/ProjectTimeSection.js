import {canManageProject} from '@kaambahi/domain/projects/access';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {StyleSheet, View} from 'react-native';
import {AppText, DetailRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useIsOnline} from '~hooks/data/useIsOnline';
import {
  useLoggedMinutes,
  useProjectTimeSummary,
} from '~hooks/time/useProjectTime';
import {useCurrentMember} from '~hooks/useSession';
import {spacing} from '~theme';
import {useEntrySheet} from '../useEntrySheet';
import {MemberShareRow} from './MemberShareRow';
import {TimeSection} from './TimeSection';

const BillableTotals = ({summary: {minutes, billableMinutes}}) => {
  const {t} = useTranslation();

  return (
    <View style={styles.totals}>
      <DetailRow
        label={t('time.billable')}
        value={formatDuration(billableMinutes)}
      />
      <DetailRow
        label={t('time.nonBillable')}
        value={formatDuration(minutes - billableMinutes)}
      />
      <DetailRow
        isStrong
        label={t('time.total')}
        value={formatDuration(minutes)}
      />
    </View>
  );
};

/** The project's record has its total, even when its summary is not cached. */
const CachedTotal = ({project}) => {
  const {t} = useTranslation();
  const minutes = useLoggedMinutes(project);

  return (
    <View style={styles.totals}>
      <DetailRow
        isStrong
        label={t('time.total')}
        value={formatDuration(minutes)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('time.totalOnly')}
      </AppText>
    </View>
  );
};

export const ProjectTimeSection = ({project}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const {summary, request} = useProjectTimeSummary(project.id);
  const {entrySheet, openEntry} = useEntrySheet();
  const isOnline = useIsOnline();
  const shares = summary?.members ?? [];

  return (
    <>
      <TimeSection
        title={t('time.summary')}
        scope={{projectId: project.id, subtitle: project.name}}
        request={{...request, hasData: request.hasData || !isOnline}}
        isEmpty={summary?.minutes === 0}
        hasMore={shares.some(
          ({memberId}) =>
            memberId === member.id || canManageProject(member, project),
        )}
        onAdd={openEntry}>
        {summary ? (
          <BillableTotals summary={summary} />
        ) : (
          <CachedTotal project={project} />
        )}
        {shares.map(share => (
          <MemberShareRow key={share.memberId} share={share} />
        ))}
      </TimeSection>
      {entrySheet}
    </>
  );
};

const styles = StyleSheet.create({
  totals: {gap: spacing.sm, padding: spacing.lg},
});
