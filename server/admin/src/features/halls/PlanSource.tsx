import GridViewOutlined from "@mui/icons-material/GridViewOutlined";
import UploadFileOutlined from "@mui/icons-material/UploadFileOutlined";
import { Button, Stack } from "@mui/material";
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
        <Stack direction="row" flexWrap="wrap" gap={1}>
          {SOURCES.map(({ name, Icon }) => (
            <Button
              key={name}
              variant={source === name ? "contained" : "outlined"}
              aria-pressed={source === name}
              startIcon={<Icon />}
              onClick={() => setSource(name)}
            >
              {translate(`halls.source.${name}`)}
            </Button>
          ))}
        </Stack>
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
