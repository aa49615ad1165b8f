import {useTranslation} from 'react-i18next';
import {Button} from '../buttons/Button';

// A button rather than a spinner: it is also the retry after a page has failed.
const LoadMoreButton = ({list}) => {
  const {t} = useTranslation();

  return (
    <Button
      variant="quiet"
      label={t('common.loadMore')}
      isBusy={list.request.isLoading}
      onPress={list.loadMore}
    />
  );
};

/** Returns the FlatList props that load the next page of `list`, if it has one. */
export const getPagingProps = list =>
  list?.hasMore && list.request.hasData
    ? {
        onEndReached: () => list.loadMore(),
        onEndReachedThreshold: 1,
        ListFooterComponent: <LoadMoreButton list={list} />,
      }
    : {};
