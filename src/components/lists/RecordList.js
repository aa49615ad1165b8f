import {memo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {PullToRefresh} from '../frame/PullToRefresh';
import {
  hasRefreshNotice,
  RefreshNotice,
  RequestState,
} from '../frame/RequestState';
import {getPagingProps} from './paging';

const getRecordId = record => record.id;

const Cell = memo(({record, index, isLast, renderRow}) => {
  const {colorStyles} = useTheme();

  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        isLast && styles.lastCell,
        colorStyles.surfaces.flat,
      ]}>
      {renderRow(record, index)}
    </View>
  );
});

/** A virtualised, paged list whose rows appear as one card. */
export const RecordList = ({
  list,
  renderRow,
  getKey = getRecordId,
  header,
  emptyState,
  initialRowCount = 9,
}) => {
  const {request} = list;
  const records = request.hasData ? list.records : [];

  const renderItem = ({item, index}) => (
    <Cell
      record={item}
      index={index}
      isLast={index === records.length - 1}
      renderRow={renderRow}
    />
  );

  return (
    <FlatList
      data={records}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={5}
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh reload={request.reload} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={(header || hasRefreshNotice(request)) && styles.header}>
          <RefreshNotice request={request} />
          {header}
        </View>
      }
      ListEmptyComponent={
        request.hasData ? emptyState : <RequestState request={request} />
      }
      {...getPagingProps(list)}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    padding: spacing.lg,
  },
  header: {gap: spacing.lg, marginBottom: spacing.md},
  cell: {borderWidth: sizes.border, borderTopWidth: 0},
  firstCell: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
