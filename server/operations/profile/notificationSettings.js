import {
  DEFAULT_NOTIFICATION_SETTINGS,
  getVisibleKinds,
  OPTIONAL_KINDS,
} from '@kaambahi/domain/notifications';
import _ from 'lodash';

function presentSettings(member, {digestEnabled, mutedKinds}) {
  const kinds = _.intersection(OPTIONAL_KINDS, getVisibleKinds(member));
  return {
    digestEnabled,
    kinds: Object.fromEntries(
      kinds.map(kind => [kind, !mutedKinds.includes(kind)]),
    ),
  };
}

export const lockNotificationSettings = ({store, orgId}, memberId) =>
  store.notificationSettings.lockOrInsert({
    orgId,
    memberId,
    ...DEFAULT_NOTIFICATION_SETTINGS,
  });

export async function getNotificationSettings({store, orgId, member}) {
  const settings = await store.notificationSettings.find(orgId, member.id);
  return presentSettings(member, settings ?? DEFAULT_NOTIFICATION_SETTINGS);
}

/** Changes only the switches that are sent, so that two devices cannot undo each other's. */
export async function updateNotificationSettings(
  context,
  {digestEnabled, kinds = {}},
) {
  const {store, member} = context;
  const current = await lockNotificationSettings(context, member.id);
  const isEnabled = kind => kinds[kind] ?? !current.mutedKinds.includes(kind);
  const settings = {
    ...current,
    digestEnabled: digestEnabled ?? current.digestEnabled,
    mutedKinds: _.reject(OPTIONAL_KINDS, isEnabled),
  };
  await store.notificationSettings.update(settings);
  return presentSettings(member, settings);
}
