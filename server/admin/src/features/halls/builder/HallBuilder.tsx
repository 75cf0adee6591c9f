import AddOutlined from "@mui/icons-material/AddOutlined";
import { Button, Stack } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { FormProvider, useFieldArray, useForm } from "react-hook-form";
import { previewHallLayout } from "../../../api/generated/sdk.gen.ts";
import type { PlannedSeat } from "../../../api/generated/types.gen.ts";
import { RequestError } from "../RequestError.tsx";
import { type BuilderValues, createSectionValues, toHallLayout } from "./builderValues.ts";
import { SectionFields } from "./SectionFields.tsx";

export function HallBuilder({ onPlan }: { onPlan: (seats: PlannedSeat[]) => void }): ReactElement {
  const translate = useTranslate();
  const form = useForm<BuilderValues>({
    defaultValues: { sections: [createSectionValues(translate("halls.builder.defaultName"))] },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "sections" });
  const preview = useMutation({
    mutationFn: (values: BuilderValues) => previewHallLayout({ body: toHallLayout(values) }),
    onSuccess: ({ data }) => onPlan(data.seats),
  });

  return (
    <FormProvider {...form}>
      <Stack
        component="form"
        spacing={1.5}
        onSubmit={form.handleSubmit((values) => preview.mutate(values))}
      >
        {fields.map(({ id }, index) => (
          <SectionFields
            key={id}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {preview.error && <RequestError error={preview.error} />}
        <Stack direction="row" justifyContent="space-between" flexWrap="wrap" gap={1}>
          <Button
            variant="outlined"
            startIcon={<AddOutlined />}
            onClick={() => append(createSectionValues(""))}
          >
            {translate("halls.builder.addSection")}
          </Button>
          <Button type="submit" variant="contained" loading={preview.isPending}>
            {translate("halls.builder.draw")}
          </Button>
        </Stack>
      </Stack>
    </FormProvider>
  );
}
