import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import SwitchRow from "@/components/SwitchRow";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOptimisticProfile } from "@/hooks/useOptimisticProfile";
import type { Profile } from "@/lib/api/generated/types.gen";

type Props = { profile: Profile };

export default function ShowNameRow({ profile: savedProfile }: Props): ReactElement {
  const { t } = useTranslation("settings");
  const isOnline = useIsOnline();
  const { profile, changeProfile } = useOptimisticProfile(savedProfile);
  const isNameMissing = profile.showNameInPosts && profile.displayName === "";

  return (
    <SwitchRow
      icon="eye"
      label={t("privacy.showName")}
      description={t(isNameMissing ? "privacy.nameMissing" : "privacy.showNameHint")}
      value={profile.showNameInPosts}
      isDisabled={!isOnline}
      onValueChange={(showNameInPosts) => changeProfile({ showNameInPosts })}
    />
  );
}
