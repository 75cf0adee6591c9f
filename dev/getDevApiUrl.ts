import Constants from "expo-constants";
import { Platform } from "react-native";

const API_PORT = 4000;

/** The API runs on the machine that serves the bundle, so a phone on the same network reaches it. */
export function getDevApiUrl(): string {
  if (Platform.OS === "web") {
    return window.SAHNA_API_URL ?? `http://${window.location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return `http://${hostname}:${API_PORT}`;
}
