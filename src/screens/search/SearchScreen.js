import {hasFinanceRole} from '@kaambahi/domain/roles';
import {normaliseSearchText} from '@kaambahi/domain/search';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {EmptyState, Page, SearchBox} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '~hooks/useSession';
import {SearchResults} from './components/SearchResults';

export const SearchScreen = () => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const query = normaliseSearchText(text);
  const context = hasFinanceRole(useCurrentMember()) ? 'finance' : undefined;

  return (
    <Page isCompact title={t('common.search')}>
      <SearchBox
        autoFocus
        value={text}
        onChange={setText}
        placeholder={t('search.placeholder', {context})}
      />
      {query ? (
        <SearchResults query={query} />
      ) : (
        <EmptyState
          isCompact
          icon={Search}
          message={t('search.prompt', {context})}
        />
      )}
    </Page>
  );
};
