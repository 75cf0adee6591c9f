import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { useLanguage } from "@/hooks/useLanguage";
import { useToast } from "@/hooks/useToast";
import { useServices } from "@/services/ServicesContext";

type LegalDocument = "terms" | "privacy" | "account-deletion";

type Props = { documents?: LegalDocument[] };

export default function LegalLinks({ documents = ["terms", "privacy"] }: Props): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const language = useLanguage();
  const showToast = useToast();

  function openDocument(document: LegalDocument): void {
    Linking.openURL(`${apiUrl}/legal/${document}?lang=${language}`).catch(() =>
      showToast(t("legal.openFailed"), "error"),
    );
  }

  return (
    <View style={styles.row}>
      {documents.map((document) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => openDocument(document)}
          style={styles.link}
        >
          <Text variant="captionStrong" color="link" align="center">
            {t(`legal.${document}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.xl },
  link: { maxWidth: "100%", minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
