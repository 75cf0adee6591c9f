import { Alert, Button, Stack } from "@mui/material";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Form, useNotify, useTranslate } from "react-admin";
import type { FieldValues } from "react-hook-form";
import { useNavigate } from "react-router-dom";
import { ApiError } from "../../api/ApiError.ts";
import { createHall, updateHall } from "../../api/generated/sdk.gen.ts";
import type { PlannedSeat, StaffHall } from "../../api/generated/types.gen.ts";
import { LocalizedTextInput } from "../../components/LocalizedTextInput.tsx";
import { Page } from "../../components/Page.tsx";
import { Section } from "../../components/Section.tsx";
import {
  SAVED_LOCATION_STATE,
  UnsavedChangesGuard,
} from "../../components/UnsavedChangesGuard.tsx";
import { type LocalizedText, translateText } from "../../lib/locale.ts";
import { DeleteHallButton } from "./DeleteHallButton.tsx";
import { NewZonePricesDialog } from "./NewZonePricesDialog.tsx";
import { PlanEditor } from "./plan/PlanEditor.tsx";
import { usePlanHistory } from "./plan/usePlanHistory.ts";
import { PlanSource } from "./PlanSource.tsx";
import { RequestError } from "./RequestError.tsx";
import { SectionTranslations } from "./SectionTranslations.tsx";

const FORM_ID = "hall-form";

function getUnpricedZones(error: Error | null): string[] | undefined {
  return error instanceof ApiError ? error.body.zones : undefined;
}

/** Creates a hall, or edits `hall`. */
export function HallEditor({ hall }: { hall?: StaffHall }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const history = usePlanHistory(hall?.seats ?? []);
  const [sectionNames, setSectionNames] = useState(
    () => new Map(Object.entries(hall?.sectionNames ?? {})),
  );
  const [hasTypedText, setHasTypedText] = useState(false);
  const [sourceVersion, setSourceVersion] = useState(0);
  const { seats } = history;

  const saving = useMutation({ mutationFn: (name: LocalizedText) => saveHall(name) });
  const unpricedZones = getUnpricedZones(saving.error);

  async function saveHall(
    name: LocalizedText,
    priceByNewZone?: Record<string, number>,
  ): Promise<void> {
    const body = { name, sectionNames: Object.fromEntries(sectionNames), seats, priceByNewZone };
    await (hall ? updateHall({ path: { id: hall.id }, body }) : createHall({ body }));
    returnToList("halls.editor.saved");
  }

  function returnToList(messageKey: string): void {
    void queryClient.invalidateQueries({ queryKey: ["halls"] });
    notify(messageKey, { type: "success" });
    void navigate("/halls", { state: SAVED_LOCATION_STATE });
  }

  function replacePlan(newSeats: PlannedSeat[]): void {
    history.setSeats(newSeats);
    setSourceVersion((version) => version + 1);
  }

  return (
    <Page
      title={hall ? translateText(hall.name) : translate("halls.list.createTitle")}
      backPath="/halls"
      actions={
        <>
          {hall?.performanceCount === 0 && (
            <DeleteHallButton hall={hall} onDeleted={() => returnToList("halls.editor.deleted")} />
          )}
          <Button
            type="submit"
            form={FORM_ID}
            variant="contained"
            disabled={seats.length === 0}
            loading={saving.isPending}
          >
            {translate("halls.editor.save")}
          </Button>
        </>
      }
    >
      <UnsavedChangesGuard
        description={translate("halls.unsavedChanges")}
        hasChanges={hasTypedText || history.canUndo}
      />
      {saving.isError &&
        (unpricedZones ? (
          <NewZonePricesDialog
            zones={unpricedZones}
            onConfirm={(priceByNewZone) => saveHall(saving.variables, priceByNewZone)}
            onClose={saving.reset}
          />
        ) : (
          <RequestError error={saving.error} />
        ))}
      {hall && hall.performanceCount > 0 && !saving.error && (
        <Alert severity="info">{translate("halls.editor.inUse")}</Alert>
      )}
      <Stack spacing={2} onInput={() => setHasTypedText(true)}>
        <Section>
          <Form
            id={FORM_ID}
            record={hall && { id: hall.id, name: hall.name }}
            onSubmit={(values: FieldValues) => saving.mutate(values.name)}
          >
            <LocalizedTextInput source="name" label={translate("halls.name")} isRequired />
          </Form>
        </Section>
        <PlanSource isReplacement={hall !== undefined} onPlan={replacePlan} />
        {seats.length > 0 && (
          <>
            <PlanEditor key={sourceVersion} history={history} />
            <SectionTranslations
              seats={seats}
              sectionNames={sectionNames}
              onChange={setSectionNames}
            />
          </>
        )}
      </Stack>
    </Page>
  );
}
