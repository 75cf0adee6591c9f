import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import EmptyState from "@/components/EmptyState";
import ScreenBody from "@/components/ScreenBody";
import { useServices } from "@/services/ServicesContext";

type Props = { children: ReactNode };

export default function CrashBoundary({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { crashReporter, restartApp } = useServices();

  return (
    <ErrorBoundary
      onError={(error) =>
        crashReporter.recordError(error instanceof Error ? error : new Error(String(error)))
      }
      fallback={
        <SafeAreaView style={styles.screen}>
          <ScreenBody>
            <EmptyState
              icon="alert-triangle"
              title={t("crash.title")}
              message={t("crash.message")}
              action={{ label: t("crash.restart"), onPress: () => void restartApp() }}
            />
          </ScreenBody>
        </SafeAreaView>
      }
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
