import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { usePostCount } from "@/lib/api/posts";
import { formatNumber } from "@/lib/formatNumber";

type Props = { showId: string };

export default function DiscussionEntry({ showId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postCount = usePostCount(showId);

  return (
    <ListCard>
      <ListRow
        icon="message-circle"
        label={t("screens.Discussion")}
        value={postCount ? formatNumber(postCount) : undefined}
        onPress={() => navigation.navigate("Discussion", { showId })}
      />
    </ListCard>
  );
}
