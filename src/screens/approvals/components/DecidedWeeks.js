import {isAdmin} from '@kaambahi/domain/roles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useState} from 'react';
import {EmptyState, RecordList, SearchBox} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useAllWeeks, useWeekList} from '~hooks/time/useWeeks';
import {useCurrentMember} from '~hooks/useSession';
import {WeekRow} from './WeekRow';

const SearchableWeeks = ({status, query, onSearch, leadingWeeks = []}) => {
  const {t} = useTranslation();
  const list = useWeekList({status, q: query});
  const partialPill = {label: t('approvals.partlyApproved'), tone: 'info'};

  return (
    <RecordList
      list={{...list, records: [...leadingWeeks, ...list.records]}}
      header={
        <SearchBox
          value={query}
          onChange={onSearch}
          placeholder={t('approvals.search')}
        />
      }
      renderRow={week => (
        <WeekRow
          week={week}
          pill={week.status === 'submitted' ? partialPill : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          message={t(query ? 'common.noMatches' : `approvals.empty.${status}`)}
        />
      }
    />
  );
};

/** Starts with the weeks that the manager has signed off, and that wait for another approver. */
const ManagerApprovedWeeks = props => {
  const member = useCurrentMember();
  const {records} = useAllWeeks({status: 'submitted', q: props.query});
  const signedWeeks = records.filter(
    week => !week.canApprove && week.memberId !== member.id,
  );

  return <SearchableWeeks {...props} leadingWeeks={signedWeeks} />;
};

export const DecidedWeeks = ({status}) => {
  const member = useCurrentMember();
  const [query, setQuery] = useState('');
  const Weeks =
    status === 'approved' && !isAdmin(member)
      ? ManagerApprovedWeeks
      : SearchableWeeks;

  return <Weeks status={status} query={query} onSearch={setQuery} />;
};
