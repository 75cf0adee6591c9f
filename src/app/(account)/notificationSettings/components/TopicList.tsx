import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ListCard from "@/components/ListCard";
import SwitchRow from "@/components/SwitchRow";
import { TOPIC_ICONS } from "@/constants/topicIcons";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOptimisticProfile } from "@/hooks/useOptimisticProfile";
import type { NotificationTopic, Profile } from "@/lib/api/generated/types.gen";
import { NOTIFICATION_TOPICS } from "@/services/pushService";

type Props = { profile: Profile };

export default function TopicList({ profile: savedProfile }: Props): ReactElement {
  const { t } = useTranslation("notifications");
  const isOnline = useIsOnline();
  const { profile, changeProfile } = useOptimisticProfile(savedProfile);

  function setTopic(topic: NotificationTopic, isOn: boolean): void {
    const otherTopics = profile.notifyTopics.filter((other) => other !== topic);
    changeProfile({ notifyTopics: isOn ? [...otherTopics, topic] : otherTopics });
  }

  return (
    <ListCard>
      {NOTIFICATION_TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          icon={TOPIC_ICONS[topic]}
          label={t(`topics.${topic}.label`)}
          description={t(`topics.${topic}.description`)}
          value={profile.notifyTopics.includes(topic)}
          isDisabled={!isOnline}
          onValueChange={(isOn) => setTopic(topic, isOn)}
        />
      ))}
    </ListCard>
  );
}
