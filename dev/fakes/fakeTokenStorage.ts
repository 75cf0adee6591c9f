import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStorage } from "@/services/tokenStorage";

const TOKEN_KEY = "fakeKeychain.sessionToken";

/** Replaces the keychain in the browser and in Jest. The token survives a reload. */
export const fakeTokenStorage: TokenStorage = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
