import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every AsyncStorage key carries its account, so accounts on one phone share nothing. */
export const getAccountKey = (userId, name) => `account:${userId}:${name}`;

export const listAccountKeys = async (userId, namePrefix = '') => {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(getAccountKey(userId, namePrefix)));
};

export const clearAccountStorage = async userId =>
  AsyncStorage.multiRemove(await listAccountKeys(userId));
