import { Alert } from "@mui/material";
import type { ReactElement } from "react";
import {
  AutocompleteInput,
  CreateBase,
  ReferenceInput,
  required,
  TextInput,
  useGetOne,
  useRecordContext,
  useTranslate,
} from "react-admin";
import { useWatch } from "react-hook-form";
import type { StaffCity, StaffPerformance } from "../../../api/generated/types.gen.ts";
import { DeleteRecordButton } from "../../../components/DeleteRecordButton.tsx";
import { EditPage } from "../../../components/EditPage.tsx";
import { FieldRow } from "../../../components/FieldRow.tsx";
import { FormPage } from "../../../components/FormPage.tsx";
import { LocalizedTextInput } from "../../../components/LocalizedTextInput.tsx";
import { Section } from "../../../components/Section.tsx";
import { type LocalizedText, translateText } from "../../../lib/locale.ts";
import { formatTimeZone } from "../cities/timeZones.ts";
import { ZonePricesInput } from "./ZonePricesInput.tsx";

const defaultValues = { priceByZone: {}, localSalesOpenAt: null };

type RecordSelectProps = {
  source: string;
  reference: string;
  label: string;
  nameField: string;
  readOnly: boolean;
};

function RecordSelect({
  source,
  reference,
  label,
  nameField,
  readOnly,
}: RecordSelectProps): ReactElement {
  return (
    <ReferenceInput
      source={source}
      reference={reference}
      sort={{ field: nameField, order: "ASC" }}
      perPage={100}
    >
      <AutocompleteInput
        label={label}
        optionText={(record: Record<string, LocalizedText>) => translateText(record[nameField]!)}
        validate={required()}
        readOnly={readOnly}
      />
    </ReferenceInput>
  );
}

// DateTimeInput would convert through the browser's zone, so the wall time stays a plain string.
function TimeInputs({ hasSales }: { hasSales: boolean }): ReactElement {
  const translate = useTranslate();
  const cityId: string | undefined = useWatch({ name: "cityId" });
  const { data: city } = useGetOne<StaffCity>(
    "cities",
    { id: cityId },
    { enabled: Boolean(cityId) },
  );
  const timeZoneHint =
    city &&
    translate("publishing.performances.timeZoneHint", {
      timeZone: formatTimeZone(city.timeZone, translate),
    });

  return (
    <FieldRow>
      <TextInput
        source="localStartsAt"
        type="datetime-local"
        label="publishing.performances.startsAt"
        helperText={timeZoneHint}
        validate={required()}
        readOnly={hasSales}
        slotProps={{ inputLabel: { shrink: true } }}
      />
      <TextInput
        source="localSalesOpenAt"
        type="datetime-local"
        label="publishing.performances.salesOpenAt"
        helperText="publishing.performances.salesOpenAtHint"
        slotProps={{ inputLabel: { shrink: true } }}
      />
    </FieldRow>
  );
}

function PerformanceForm(): ReactElement {
  const translate = useTranslate();
  const performance = useRecordContext<StaffPerformance>();
  const hasSales = performance?.hasSales ?? false;
  return (
    <FormPage
      title={translate(
        performance ? "publishing.performances.editTitle" : "publishing.performances.createTitle",
      )}
      backPath={performance ? `/performances/${performance.id}/show` : "/performances"}
      defaultValues={defaultValues}
      secondaryAction={
        !hasSales && (
          <DeleteRecordButton confirmTitle={translate("publishing.performances.deleteTitle")} />
        )
      }
    >
      {hasSales && <Alert severity="info">{translate("publishing.performances.lockedHint")}</Alert>}
      <Section title={translate("publishing.performances.whatAndWhen")}>
        <FieldRow>
          <RecordSelect
            source="showId"
            reference="shows"
            nameField="title"
            label="publishing.performances.show"
            readOnly={hasSales}
          />
          <RecordSelect
            source="cityId"
            reference="cities"
            nameField="name"
            label="publishing.performances.city"
            readOnly={hasSales}
          />
        </FieldRow>
        <TimeInputs hasSales={hasSales} />
      </Section>
      <Section title={translate("publishing.performances.venue")}>
        <RecordSelect
          source="hallId"
          reference="halls"
          nameField="name"
          label="publishing.performances.hall"
          readOnly={hasSales}
        />
        <LocalizedTextInput
          source="venueName"
          label={translate("publishing.performances.venueName")}
          isRequired
        />
        <LocalizedTextInput
          source="venueAddress"
          label={translate("publishing.performances.venueAddress")}
        />
      </Section>
      <Section
        title={translate("publishing.performances.prices")}
        description={hasSales ? translate("publishing.performances.pricesHint") : undefined}
      >
        <ZonePricesInput />
      </Section>
    </FormPage>
  );
}

export function PerformanceCreate(): ReactElement {
  return (
    <CreateBase redirect="show">
      <PerformanceForm />
    </CreateBase>
  );
}

export function PerformanceEdit(): ReactElement {
  return (
    <EditPage redirect="show">
      <PerformanceForm />
    </EditPage>
  );
}
