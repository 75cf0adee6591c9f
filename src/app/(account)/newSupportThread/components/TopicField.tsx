import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "@/components/Chip";
import FieldError from "@/components/FieldError";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { supportTopics } from "@/constants/support";
import type { SupportTopic } from "@/lib/api/generated/types.gen";

type Props = {
  topic: SupportTopic | null;
  error?: string;
  onChange: (topic: SupportTopic) => void;
};

export default function TopicField({ topic, error, onChange }: Props): ReactElement {
  const { t } = useTranslation("support");
  return (
    <View style={styles.field}>
      <Text variant="section" role="heading">
        {t("form.topic")}
      </Text>
      <View style={styles.chips}>
        {supportTopics.map((option) => (
          <Chip
            key={option}
            label={t(`topics.${option}`)}
            isSelected={option === topic}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: 2 },
});
