import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {Button} from '../buttons/Button';
import {Divider} from '../content/Divider';
import {EmptyState} from '../content/EmptyState';
import {RefreshNotice, RequestState} from '../frame/RequestState';
import {getPagingProps} from '../lists/paging';
import {SearchBox} from '../lists/SearchBox';
import {BottomSheet} from '../overlays/BottomSheet';
import {OptionRow} from './OptionRow';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

const toNamedOption = record => ({value: record.id, label: record.name});

function filterOptions(options, query) {
  const term = query.trim().toLowerCase();
  return options.filter(({label, description}) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(term),
  );
}

/**
 * Picks from static `options`, or from a remote `list` that `onSearch` filters.
 * If `options` come from a request, pass it as `request`.
 * `onSelect` receives the value, then the option or the list's record.
 */
export const PickerSheet = ({
  title,
  options,
  list,
  request = list?.request,
  toOption = toNamedOption,
  onSearch,
  selectedValues = [],
  isMultiple,
  createAction,
  emptyMessage,
  onSelect,
  onClose,
}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = list
    ? Boolean(onSearch)
    : options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const shownOptions = list
    ? list.records.map(record => ({...toOption(record), record}))
    : filterOptions(options, query);

  function changeQuery(text) {
    setQuery(text);
    onSearch?.(text);
  }

  function closeSheet() {
    onSearch?.('');
    onClose();
  }

  function selectOption(option) {
    if (!isMultiple) {
      closeSheet();
    }
    onSelect(option.value, option.record ?? option);
  }

  function createRecord() {
    closeSheet();
    createAction.onPress(query.trim());
  }

  const footer = (createAction || isMultiple) && (
    <>
      {createAction && (
        <Button
          variant="secondary"
          icon={Plus}
          label={createAction.label}
          onPress={createRecord}
        />
      )}
      {isMultiple && <Button label={t('common.done')} onPress={closeSheet} />}
    </>
  );
  const emptyState = query ? (
    <EmptyState isCompact icon={SearchX} message={t('common.noMatches')} />
  ) : (
    <EmptyState isCompact message={emptyMessage ?? t('common.noOptions')} />
  );

  return (
    <BottomSheet
      title={title}
      isScrollable={false}
      isTall={isSearchable}
      footer={footer}
      onClose={closeSheet}>
      {isSearchable && (
        <View style={styles.header}>
          <SearchBox
            value={query}
            onChange={changeQuery}
            debounceMs={list ? undefined : 0}
          />
        </View>
      )}
      <RefreshNotice request={request} style={styles.header} />
      <FlatList
        data={shownOptions}
        keyExtractor={option => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) => (
          <OptionRow
            option={item}
            isMultiple={isMultiple}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => selectOption(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          request && !request.hasData ? (
            <RequestState isCompact request={request} />
          ) : (
            emptyState
          )
        }
        {...getPagingProps(list)}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  header: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
