const credentialsByService = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

export const setGenericPassword = jest.fn(
  async (username, password, {service, storage}) => {
    if (!username || !password || typeof password !== 'string') {
      throw new Error('username and password must be non-empty strings');
    }
    credentialsByService.set(service, {username, password});
    return {service, storage};
  },
);

// The library resolves to false, not null, when there is no entry.
export const getGenericPassword = jest.fn(
  async ({service}) => credentialsByService.get(service) ?? false,
);

export const resetGenericPassword = async ({service}) =>
  credentialsByService.delete(service);
