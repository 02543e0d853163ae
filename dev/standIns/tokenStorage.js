const STORAGE_KEY = 'lotwise.refreshToken';

export const tokenStorage = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  saveToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEY),
};
