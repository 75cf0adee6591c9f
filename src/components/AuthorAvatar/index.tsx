import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Post } from "@/lib/api/generated/types.gen";

const AVATAR_SIZE = 36;

type Props = { author: Pick<Post, "authorKind" | "authorLabel"> };

export default function AuthorAvatar({ author }: Props): ReactElement {
  const { colors } = useTheme();
  const isNamed = author.authorKind === "named";
  const [initial] = author.authorLabel.toUpperCase();

  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: isNamed ? colors.brandTint : colors.surfaceMuted }]}
    >
      {isNamed ? (
        <Text variant="button" color="price" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon
          name={author.authorKind === "deleted" ? "user-x" : "user"}
          size={18}
          color="textSecondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
