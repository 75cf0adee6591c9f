import DeleteOutline from "@mui/icons-material/DeleteOutline";
import { Box, Divider, IconButton, MenuItem, Slider, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { useController } from "react-hook-form";
import { PLACEMENTS } from "../../../../../src/modules/halls/plan/arrangeTiers.ts";
import { NUMBERINGS } from "../../../../../src/modules/halls/plan/buildHall.ts";
import { radii } from "../../../theme/tokens.ts";
import { BuilderField } from "./BuilderField.tsx";
import type { BuilderValues } from "./builderValues.ts";
import { RowGroupFields } from "./RowGroupFields.tsx";

type Props = { index: number; onRemove?: () => void };

export function SectionFields({ index, onRemove }: Props): ReactElement {
  const translate = useTranslate();
  const name = `sections.${index}` as const;
  const { field: curve } = useController<BuilderValues, `sections.${number}.curve`>({
    name: `${name}.curve`,
  });

  function isNameValid(text: string, { sections }: BuilderValues): boolean {
    const names = sections.map((section) => section.name.trim().toLowerCase());
    return text.trim() !== "" && names.indexOf(text.trim().toLowerCase()) === index;
  }

  function renderOptions(values: readonly string[]): ReactElement[] {
    return values.map((value) => (
      <MenuItem key={value} value={value}>
        {translate(`halls.builder.options.${value}`)}
      </MenuItem>
    ));
  }

  return (
    <Box
      role="group"
      aria-label={translate("halls.builder.section", { number: index + 1 })}
      sx={{ px: 2, py: 1, border: 1, borderColor: "divider", borderRadius: `${radii.medium}px` }}
    >
      <Stack direction="row" alignItems="flex-start" flexWrap="wrap" columnGap={1.5}>
        <BuilderField name={`${name}.name`} messageKey="name" isValid={isNameValid} />
        <BuilderField name={`${name}.placement`} messageKey="placement" select>
          {renderOptions(PLACEMENTS)}
        </BuilderField>
        <BuilderField name={`${name}.numbering`} messageKey="numbering" select>
          {renderOptions(NUMBERINGS)}
        </BuilderField>
        <Box sx={{ flex: "1 1 160px", px: 1.5 }}>
          <Typography variant="caption" color="textSecondary">
            {translate("halls.builder.curve")}
          </Typography>
          <Slider
            size="small"
            max={1}
            step={0.1}
            value={curve.value}
            onChange={(_event, value) => curve.onChange(value)}
            aria-label={translate("halls.builder.curve")}
          />
        </Box>
        <IconButton
          aria-label={translate("halls.builder.removeSection")}
          disabled={!onRemove}
          onClick={onRemove}
          sx={{ mt: 1 }}
        >
          <DeleteOutline />
        </IconButton>
      </Stack>
      <Divider sx={{ mt: 0.5, mb: 1 }} />
      <RowGroupFields sectionIndex={index} />
    </Box>
  );
}
