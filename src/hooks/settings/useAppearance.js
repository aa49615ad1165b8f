import {useDispatch, useSelector} from 'react-redux';
import {
  APPEARANCES,
  appearanceChanged,
  selectAppearance,
} from '~redux/slices/preferencesSlice';

export function useAppearance() {
  const dispatch = useDispatch();
  return {
    appearances: APPEARANCES,
    appearance: useSelector(selectAppearance),
    setAppearance: appearance => dispatch(appearanceChanged(appearance)),
  };
}
