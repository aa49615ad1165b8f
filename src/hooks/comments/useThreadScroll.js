import {useRoute} from '@react-navigation/native';
import {useRef} from 'react';
import {spacing} from '~theme';

/**
 * Scrolls a thread past its header. With the route parameter `showsComments`
 * it stays there while content loads, until the user touches the list.
 */
export function useThreadScroll() {
  const {params} = useRoute();
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);
  const isPinnedRef = useRef(Boolean(params?.showsComments));

  const scrollToNewest = ({animated = true} = {}) =>
    listRef.current?.scrollToOffset({
      offset: spacing.lg + headerHeightRef.current,
      animated,
    });

  function scrollIfPinned() {
    if (isPinnedRef.current) {
      scrollToNewest({animated: false});
    }
  }

  return {
    scrollToNewest,
    handleHeaderLayout(event) {
      headerHeightRef.current = event.nativeEvent.layout.height;
      scrollIfPinned();
    },
    listProps: {
      ref: listRef,
      onContentSizeChange: scrollIfPinned,
      onTouchStart() {
        isPinnedRef.current = false;
      },
    },
  };
}
