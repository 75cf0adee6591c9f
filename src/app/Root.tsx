import Feather from "@expo/vector-icons/Feather";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CrashBoundary from "@/components/CrashBoundary";
import ToastHost from "@/components/ToastHost";
import { fontAssets } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { startPersistingQueries } from "@/lib/api/queryPersistence";
import { useServices } from "@/services/ServicesContext";
import AppEffects from "./AppEffects";
import { createLinking, navigationRef } from "./navigation";
import Routes from "./routes";
import { useLanguageSync } from "./useLanguageSync";

type Props = { restoration: Promise<void> };

/** Keeps the splash screen up until fonts and stored state are loaded. Neither needs the network. */
export default function Root({ restoration }: Props): ReactElement | null {
  const { colors, isDark } = useTheme();
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const [linking] = useState(() => createLinking(apiUrl));
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useLanguageSync();

  useEffect(() => {
    void restoration.then(() => setIsRestored(true));
  }, [restoration]);

  useEffect(() => {
    if (isRestored) return startPersistingQueries(queryClient);
  }, [isRestored, queryClient]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!isReady) return null;

  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };

  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      <CrashBoundary>
        <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
          <Routes />
          <AppEffects />
        </NavigationContainer>
        <ToastHost />
      </CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
