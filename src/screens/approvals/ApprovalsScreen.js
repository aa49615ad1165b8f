import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FilterChips, Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useExpenseList} from '~hooks/expenses/useExpenses';
import {useWeekList} from '~hooks/time/useWeeks';
import {WaitingExpenses} from '~screens/expenses/components/WaitingExpenses';
import {sizes, spacing} from '~theme';
import {ApproveButton} from './components/ApproveButton';
import {DecidedWeeks} from './components/DecidedWeeks';
import {UnsubmittedWeeks} from './components/UnsubmittedWeeks';
import {WaitingWeeks} from './components/WaitingWeeks';

const FILTERS = ['waiting', 'expenses', 'unsubmitted', 'approved', 'rejected'];

const getKnownCount = ({records, request, hasMore}) =>
  request.hasData && !hasMore ? records.length : undefined;

/** Params: `{filterKey?, date?}`. `date` picks the unsubmitted week. */
export const ApprovalsScreen = ({route}) => {
  const {t} = useTranslation();
  const [filter, setFilter] = useState(route.params?.filterKey ?? 'waiting');
  const [selectedIds, setSelectedIds] = useState([]);
  const waitingList = useWeekList({canApprove: true});
  const {records} = waitingList;
  const expenseList = useExpenseList({canApprove: true});
  const showsExpenses = filter === 'expenses' || expenseList.records.length > 0;
  const filters = FILTERS.filter(key => key !== 'expenses' || showsExpenses);
  const counts = {
    waiting: getKnownCount(waitingList),
    expenses: getKnownCount(expenseList),
  };

  return (
    <Page
      title={t('approvals.title')}
      subtitle={t('approvals.subtitle', {context: filter})}
      isScrollable={false}
      footer={
        filter === 'waiting' &&
        records.length > 0 && (
          <ApproveButton weeks={records} selectedIds={selectedIds} />
        )
      }>
      <View style={styles.filters}>
        <FilterChips
          options={filters.map(value => ({
            value,
            label: t(`approvals.filters.${value}`),
            count: counts[value],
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
      {filter === 'expenses' && <WaitingExpenses list={expenseList} />}
      {filter === 'unsubmitted' && (
        <UnsubmittedWeeks initialDate={route.params?.date} />
      )}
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
