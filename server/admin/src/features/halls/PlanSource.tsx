import GridViewOutlined from "@mui/icons-material/GridViewOutlined";
import UploadFileOutlined from "@mui/icons-material/UploadFileOutlined";
import { ToggleButton, ToggleButtonGroup } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import type { PlannedSeat } from "../../api/generated/types.gen.ts";
import { Section } from "../../components/Section.tsx";
import { HallBuilder } from "./builder/HallBuilder.tsx";
import { HallImport } from "./import/HallImport.tsx";

const SOURCES = [
  { name: "file", Icon: UploadFileOutlined, Panel: HallImport },
  { name: "builder", Icon: GridViewOutlined, Panel: HallBuilder },
] as const;

type Props = { isReplacement: boolean; onPlan: (seats: PlannedSeat[]) => void };

export function PlanSource({ isReplacement, onPlan }: Props): ReactElement {
  const translate = useTranslate();
  const [source, setSource] = useState(isReplacement ? undefined : "file");
  return (
    <Section
      title={translate(isReplacement ? "halls.source.replaceTitle" : "halls.source.title")}
      description={translate(
        isReplacement ? "halls.source.replaceDescription" : "halls.source.description",
      )}
      sx={source ? undefined : { "& > :first-of-type": { mb: 0 } }}
      actions={
        <ToggleButtonGroup exclusive size="small" color="primary" value={source ?? null}>
          {SOURCES.map(({ name, Icon }) => (
            <ToggleButton
              key={name}
              value={name}
              onClick={() => setSource(name)}
              sx={{ gap: 0.75, px: 1.5 }}
            >
              <Icon fontSize="small" />
              {translate(`halls.source.${name}`)}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
      }
    >
      {/* Both panels stay mounted, so that switching between them keeps their input. */}
      {SOURCES.map(({ name, Panel }) => (
        <div key={name} hidden={source !== name}>
          <Panel onPlan={onPlan} />
        </div>
      ))}
    </Section>
  );
}
