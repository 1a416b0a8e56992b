/** Stores a session where the preview's device keeps it, before the app first starts. */
export function storeSession(page, session) {
  return page.addInitScript(({ token, user }) => {
    const isFirstStart =
      window === window.top && !window.sessionStorage.getItem('started');
    if (isFirstStart) {
      window.sessionStorage.setItem('started', 'true');
      window.localStorage.setItem('kitwarden-token', token);
      const request = window.indexedDB.open('kitwarden-storage');
      request.addEventListener('upgradeneeded', () =>
        request.result
          .createObjectStore('entries')
          .put(JSON.stringify(user), 'v1/session/user'),
      );
    }
  }, session);
}
