import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {fetchSession} from '~redux/actions/sessionActions';
import {allResourcesChanged} from '~redux/slices/syncSlice';

/** Returns Home's `request`. Each section loads its own data, so a reload marks all of it as changed. */
export function useHomeRefresh() {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  function reload() {
    dispatch(allResourcesChanged());
    return dispatch(fetchSession()).then(() => setError(null), setError);
  }

  return {hasData: true, isLoading: false, error, reload};
}
