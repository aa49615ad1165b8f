import SearchX from 'lucide-react-native/icons/search-x';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {EmptyState} from '../content/EmptyState';
import {Page} from '../frame/Page';
import {FilterChips} from './FilterChips';
import {RecordList} from './RecordList';
import {SearchBox} from './SearchBox';

// The rows that fit the first frame. FlatList adds more once it has measured them.
const ROW_COUNT_BELOW_HEADER = 4;

/**
 * The first of `filter.options` counts as unfiltered. `extraFilter` is
 * `{control, isSet, onClear}`, and its control stands under the chips.
 */
export const ListPage = ({
  list,
  renderRow,
  getKey,
  header,
  initialRowCount = header ? ROW_COUNT_BELOW_HEADER : undefined,
  search,
  filter,
  extraFilter,
  empty,
  children,
  ...pageProps
}) => {
  const {t} = useTranslation();
  const defaultFilter = filter?.options[0].value;
  const isFiltered =
    Boolean(search?.value) ||
    filter?.value !== defaultFilter ||
    extraFilter?.isSet;

  function clearFilters() {
    search?.onChange('');
    filter?.onChange(defaultFilter);
    extraFilter?.onClear();
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      message={t('common.noResults')}
      secondaryAction={{label: t('common.clearFilters'), onPress: clearFilters}}
    />
  ) : (
    <EmptyState {...empty} />
  );

  const filters = (search || filter) && (
    <View style={styles.filters}>
      {search && <SearchBox {...search} />}
      {(filter || extraFilter) && (
        <View>
          {filter && <FilterChips {...filter} />}
          {extraFilter?.control}
        </View>
      )}
    </View>
  );

  return (
    <Page {...pageProps} isScrollable={false}>
      <RecordList
        list={list}
        renderRow={renderRow}
        getKey={getKey}
        emptyState={emptyState}
        initialRowCount={initialRowCount}
        header={
          (header || filters) && (
            <>
              {header}
              {filters}
            </>
          )
        }
      />
      {children}
    </Page>
  );
};

const styles = StyleSheet.create({
  filters: {gap: spacing.sm},
});
