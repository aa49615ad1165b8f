import SearchX from 'lucide-react-native/icons/search-x';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSearchList} from '~hooks/search/useSearch';
import {ResultRow} from './components/ResultRow';

/** Params: `{kind, q}`. */
export const SearchListScreen = ({route}) => {
  const {t} = useTranslation();
  const {kind, q} = route.params;
  const list = useSearchList({kind, q});

  return (
    <ListPage
      title={t(`search.kinds.${kind}`)}
      subtitle={t('search.matching', {query: q})}
      list={list}
      renderRow={record => <ResultRow kind={kind} record={record} />}
      empty={{icon: SearchX, message: t('search.noResults', {query: q})}}
    />
  );
};
