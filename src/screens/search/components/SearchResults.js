import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  EmptyState,
  Notice,
  RefreshNotice,
  RequestState,
  Section,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSearch} from '~hooks/search/useSearch';
import {ResultRow} from './ResultRow';

const ResultSection = ({group: {kind, records, hasMore}, query}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t(`search.kinds.${kind}`);
  const seeAllAction = {
    label: t('common.seeAll'),
    'aria-label': t('search.seeAll', {title}),
    onPress: () => navigation.navigate('SearchList', {kind, q: query}),
  };

  return (
    <Section isList title={title} action={hasMore && seeAllAction}>
      {records.map(record => (
        <ResultRow key={record.id} kind={kind} record={record} />
      ))}
    </Section>
  );
};

export const SearchResults = ({query}) => {
  const {t} = useTranslation();
  const {groups, request} = useSearch(query);
  const isCacheOnly = !request.hasData && Boolean(request.error);

  if (groups.length === 0 && request.isLoading) {
    return <RequestState request={request} />;
  }
  return (
    <>
      <RefreshNotice request={request} />
      {isCacheOnly && (
        <Notice
          tone="neutral"
          icon={WifiOff}
          message={t('common.partlyCached')}
          action={
            request.error.code !== 'offline' && {
              label: t('common.retry'),
              onPress: request.reload,
            }
          }
        />
      )}
      {groups.length === 0 && (
        <EmptyState
          isCompact
          icon={SearchX}
          message={t(
            isCacheOnly ? 'search.noCachedResults' : 'search.noResults',
            {query},
          )}
        />
      )}
      {groups.map(group => (
        <ResultSection key={group.kind} group={group} query={query} />
      ))}
    </>
  );
};
