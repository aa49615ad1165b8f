import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FilterChips, Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWeekList} from '~hooks/time/useWeeks';
import {sizes, spacing} from '~theme';
import {ApproveButton} from './components/ApproveButton';
import {DecidedWeeks} from './components/DecidedWeeks';
import {UnsubmittedWeeks} from './components/UnsubmittedWeeks';
import {WaitingWeeks} from './components/WaitingWeeks';

const FILTERS = ['waiting', 'unsubmitted', 'approved', 'rejected'];

export const ApprovalsScreen = () => {
  const {t} = useTranslation();
  const [filter, setFilter] = useState('waiting');
  const [selectedIds, setSelectedIds] = useState([]);
  const waitingList = useWeekList({canApprove: true});
  const {records, request, hasMore} = waitingList;
  const isCountKnown = request.hasData && !hasMore;

  return (
    <Page
      title={t('approvals.title')}
      subtitle={t('approvals.subtitle')}
      isScrollable={false}
      footer={
        filter === 'waiting' &&
        records.length > 0 && (
          <ApproveButton weeks={records} selectedIds={selectedIds} />
        )
      }>
      <View style={styles.filters}>
        <FilterChips
          options={FILTERS.map(value => ({
            value,
            label: t(`approvals.filters.${value}`),
            count:
              value === 'waiting' && isCountKnown ? records.length : undefined,
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {filter === 'waiting' && (
        <WaitingWeeks
          list={waitingList}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
        />
      )}
      {filter === 'unsubmitted' && <UnsubmittedWeeks />}
      {filter === 'approved' && <DecidedWeeks status="approved" />}
      {filter === 'rejected' && <DecidedWeeks status="rejected" />}
    </Page>
  );
};

const styles = StyleSheet.create({
  filters: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
