import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import EmptyState from "@/components/EmptyState";
import PurchaseProgress from "@/components/PurchaseProgress";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useTheme } from "@/hooks/useTheme";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/configureApiClient";
import type { Order } from "@/lib/api/generated/types.gen";
import { decidePaymentNavigation } from "@/lib/paymentNavigation";
import { useServices } from "@/services/ServicesContext";

type Props = { order: Order; onClose: () => void };

export default function HostedPage({ order, onClose }: Props): ReactElement {
  const { t } = useTranslation(["checkout", "common"]);
  const { colors } = useTheme();
  const { PaymentView } = useServices();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function handleNavigation(url: string): boolean {
    const decision = decidePaymentNavigation(url, order);
    if (decision === "return") onClose();
    return decision === "allow";
  }

  if (status === "failed") {
    return (
      <Screen>
        <EmptyState
          icon={isOnline ? "cloud-off" : "wifi-off"}
          title={isOnline ? t("page.failed") : t("common:offline")}
          message={t("page.failedHint")}
          action={{ label: t("common:retry"), onPress: () => setStatus("loading") }}
          secondaryAction={{ label: t("page.checkPayment"), onPress: onClose }}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.steps}>
        <PurchaseProgress currentStep="payment" />
      </View>
      <View style={styles.page}>
        <PaymentView
          url={order.paymentUrl}
          onNavigate={handleNavigation}
          // Android reports a load after an HTTP error too.
          onLoad={() => setStatus((current) => (current === "failed" ? current : "loaded"))}
          onError={() => setStatus("failed")}
        />
        {status === "loading" && (
          <View style={[styles.loading, { backgroundColor: colors.background }]}>
            <ActivityIndicator size="large" color={colors.link} aria-hidden />
            <Text color="textSecondary" align="center">
              {t("page.loading")}
            </Text>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  page: { flex: 1 },
  loading: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
