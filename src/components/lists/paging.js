import {LoadingState} from '../frame/RequestState';

/** Returns the FlatList props that load the next page of `list`, if it has one. */
export const getPagingProps = list =>
  list?.hasMore && list.request.hasData
    ? {
        onEndReached: () => list.loadMore(),
        onEndReachedThreshold: 1,
        ListFooterComponent: <LoadingState size="small" />,
      }
    : {};
