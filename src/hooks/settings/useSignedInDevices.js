import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {signedInDevices} from '~redux/actions/profileActions';
import {useQuery} from '../data/useQuery';
import {useProfileActions} from './useProfileActions';

export function useSignedInDevices() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const actions = useProfileActions();
  const {data: devices, request} = useQuery(signedInDevices);

  async function confirmSignOut(title, sendRequest) {
    const isConfirmed = await dialogs.confirm({
      title,
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest();
      dialogs.showToast({message: t('settings.devices.signedOut')});
    }
  }

  return {
    request,
    currentDevice: _.find(devices, 'isCurrent'),
    otherDevices: _.reject(devices, 'isCurrent'),
    signOutDevice: id =>
      confirmSignOut(t('settings.devices.signOutOneTitle'), () =>
        actions.signOutDevice(id),
      ),
    signOutOtherDevices: () =>
      confirmSignOut(
        t('settings.devices.signOutAllTitle'),
        actions.signOutOtherDevices,
      ),
  };
}
