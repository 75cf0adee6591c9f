import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { useUnreadReplyCount } from "@/lib/api/support";

type Props = { voteCount: number };

export default function CabinetMenu({ voteCount }: Props): ReactElement {
  const { t } = useTranslation(["cabinet", "common"]);
  const navigation = useNavigation();
  const replyCount = useUnreadReplyCount();

  return (
    <ListCard>
      <ListRow
        icon="heart"
        label={t("common:screens.MyVotes")}
        value={voteCount > 0 ? String(voteCount) : undefined}
        onPress={() => navigation.navigate("MyVotes")}
      />
      <ListRow
        icon="life-buoy"
        label={t("common:screens.SupportThreads")}
        badge={
          replyCount > 0
            ? { label: t("unreadReplies", { count: replyCount }), tone: "success" }
            : undefined
        }
        onPress={() => navigation.navigate("SupportThreads")}
      />
      <ListRow
        icon="bell"
        label={t("common:screens.NotificationSettings")}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
      <ListRow
        icon="settings"
        label={t("common:screens.Settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </ListCard>
  );
}
