import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { useOpenLegalDocument } from "@/hooks/useOpenLegalDocument";

const DOCUMENTS = ["terms", "privacy"] as const;

export default function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openDocument = useOpenLegalDocument();

  return (
    <View style={styles.row}>
      {DOCUMENTS.map((document) => (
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
