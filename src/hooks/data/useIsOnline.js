import {useSelector} from 'react-redux';
import {selectIsOnline} from '~redux/slices/syncSlice';

export const useIsOnline = () => useSelector(selectIsOnline);
