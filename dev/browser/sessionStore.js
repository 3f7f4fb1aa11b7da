const SESSION_KEY = 'session';

export const sessionStore = {
  loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  saveSession: async session =>
    localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};
