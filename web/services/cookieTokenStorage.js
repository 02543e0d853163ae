// The refresh token is in an HttpOnly cookie, which scripts cannot read. This
// storage holds only a marker that there is one, so that signing out also works
// offline and reaches the other tabs.

const STORAGE_KEY = 'lotwise.hasSession';

export const cookieTokenStorage = {
  isCookie: true,
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  saveToken: async () => localStorage.setItem(STORAGE_KEY, 'true'),
  clearToken: async () => localStorage.removeItem(STORAGE_KEY),
};

/** Calls `listener` when another tab signs in or out. */
export function subscribeToSessionChanges(listener) {
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      listener();
    }
  });
}
