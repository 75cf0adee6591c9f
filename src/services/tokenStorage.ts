import * as SecureStore from "expo-secure-store";

export type TokenStorage = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

const TOKEN_KEY = "sahna.sessionToken";

// Background tasks read the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
