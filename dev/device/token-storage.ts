import type { TokenStorage } from '../../app/device/token-storage';

const TOKEN_KEY = 'kitwarden-token';

export const tokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
