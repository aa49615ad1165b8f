import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';
import {fetchSession} from './sessionActions';
import {members} from '../slices/membersSlice';

export const signedInDevices = createQuery({
  name: 'signedInDevices',
  dependsOn: ['devices'],
  request: async services => (await services.profile.listDevices()).items,
});

const sendDeviceWrite = request =>
  sendWrite(['devices'], services => request(services.profile));

export const profileActions = {
  updateProfile: fields => async dispatch => {
    const member = await dispatch(
      sendWrite(['members'], services => services.profile.update(fields)),
    );
    dispatch(members.actions.recordReceived(member));
    await dispatch(fetchSession());
    return member;
  },
  updateNotificationSettings: changes =>
    sendWrite(['notificationSettings'], services =>
      services.profile.updateNotificationSettings(changes),
    ),
  changePassword: fields =>
    sendDeviceWrite(service => service.changePassword(fields)),
  signOutDevice: id => sendDeviceWrite(service => service.signOutDevice(id)),
  signOutOtherDevices: () =>
    sendDeviceWrite(service => service.signOutOtherDevices()),
};
