import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';

export const sessionStore = {
  loadSession: async () =>
    JSON.parse(await SecureStore.getItemAsync(SESSION_KEY)),
  saveSession: session =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
