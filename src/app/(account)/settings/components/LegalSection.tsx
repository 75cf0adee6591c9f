import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/Icon";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import Section from "@/components/Section";
import { useOpenLegalDocument, type LegalDocument } from "@/hooks/useOpenLegalDocument";

const DOCUMENTS: { name: LegalDocument; icon: IconName }[] = [
  { name: "terms", icon: "file-text" },
  { name: "privacy", icon: "shield" },
  { name: "account-deletion", icon: "info" },
];

export default function LegalSection(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const openDocument = useOpenLegalDocument();

  return (
    <Section title={t("legalTitle")}>
      <ListCard>
        {DOCUMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`common:legal.${name}`)}
            isExternalLink
            onPress={() => openDocument(name)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
