import AsyncStorage from '@react-native-async-storage/async-storage';

// The default store excludes its directory from iCloud backups.
export const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
