import _ from 'lodash';
import {useDevice} from '~context/DeviceContext';
import {useOpenLink} from './useOpenLink';

export function useOpenPrivacyPolicy() {
  const {apiUrl} = useDevice();
  const openLink = useOpenLink();

  return () => openLink(`${_.trimEnd(apiUrl, '/')}/privacy`);
}
