import AddOutlined from "@mui/icons-material/AddOutlined";
import CloseOutlined from "@mui/icons-material/CloseOutlined";
import { Button, IconButton, Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { useFieldArray, useFormContext } from "react-hook-form";
import { MAX_ROW_SEAT_COUNT } from "../../../../../src/modules/halls/plan/plannedSeat.ts";
import { BuilderField } from "./BuilderField.tsx";
import {
  type BuilderValues,
  createNextRowGroup,
  parseAisles,
  parseRowNames,
} from "./builderValues.ts";

function isSeatCount(value: string): boolean {
  const seatCount = Number(value);
  return Number.isInteger(seatCount) && seatCount >= 1 && seatCount <= MAX_ROW_SEAT_COUNT;
}

export function RowGroupFields({ sectionIndex }: { sectionIndex: number }): ReactElement {
  const translate = useTranslate();
  const name = `sections.${sectionIndex}.rowGroups` as const;
  const { control, getValues } = useFormContext<BuilderValues>();
  const { fields, append, remove } = useFieldArray({ control, name });

  function areRowsValid(text: string, groupIndex: number): boolean {
    const earlierRows = getValues(name)
      .slice(0, groupIndex)
      .flatMap((group) => parseRowNames(group.rows) ?? []);
    return parseRowNames(text)?.every((row) => !earlierRows.includes(row)) ?? false;
  }

  function appendRowGroup(): void {
    append(getValues(name).slice(-1).map(createNextRowGroup));
  }

  return (
    <div>
      {fields.map(({ id }, index) => (
        <Stack key={id} direction="row" alignItems="flex-start" flexWrap="wrap" columnGap={1.5}>
          <BuilderField
            name={`${name}.${index}.rows`}
            messageKey="rows"
            isValid={(text) => areRowsValid(text, index)}
          />
          <BuilderField
            name={`${name}.${index}.seatCount`}
            messageKey="seatCount"
            inputMode="numeric"
            isValid={isSeatCount}
          />
          <BuilderField
            name={`${name}.${index}.aislesAfter`}
            messageKey="aislesAfter"
            placeholder={translate("halls.builder.aislesExample")}
            isValid={() => parseAisles(getValues(`${name}.${index}`)) !== undefined}
          />
          <BuilderField name={`${name}.${index}.zone`} messageKey="zone" />
          <IconButton
            aria-label={translate("halls.builder.removeRows")}
            disabled={fields.length === 1}
            onClick={() => remove(index)}
            sx={{ mt: 1 }}
          >
            <CloseOutlined />
          </IconButton>
        </Stack>
      ))}
      <Button startIcon={<AddOutlined />} onClick={appendRowGroup}>
        {translate("halls.builder.addRows")}
      </Button>
    </div>
  );
}
