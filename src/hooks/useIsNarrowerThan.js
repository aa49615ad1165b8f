import {useWindowDimensions} from 'react-native';

/** Whether the window holds less text than one of `minWidth` points at the default text size. */
export function useIsNarrowerThan(minWidth) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
