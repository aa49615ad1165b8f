import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useState} from 'react';
import {EmptyState, RecordList, SearchBox} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWeekList} from '~hooks/time/useWeeks';
import {WeekRow} from './WeekRow';

export const DecidedWeeks = ({status}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useWeekList({status, q: query});

  return (
    <RecordList
      list={list}
      header={
        <SearchBox
          value={query}
          onChange={setQuery}
          placeholder={t('approvals.search')}
        />
      }
      renderRow={week => <WeekRow week={week} />}
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          message={t(query ? 'common.noMatches' : `approvals.empty.${status}`)}
        />
      }
    />
  );
};
