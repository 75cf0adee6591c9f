import type { ReactElement } from "react";
import { CreateBase, DateTimeInput, required, useRecordContext, useTranslate } from "react-admin";
import type { StaffSeason } from "../../api/generated/types.gen.ts";
import { DeleteRecordButton } from "../../components/DeleteRecordButton.tsx";
import { EditPage } from "../../components/EditPage.tsx";
import { FieldRow } from "../../components/FieldRow.tsx";
import { FormPage } from "../../components/FormPage.tsx";
import { LocalizedTextInput } from "../../components/LocalizedTextInput.tsx";
import { Section } from "../../components/Section.tsx";
import { translateText } from "../../lib/locale.ts";

/** The input's value has no offset, and the API takes an instant. */
function parseLocalTime(localTime: string): string | null {
  const date = new Date(localTime);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

function SeasonForm(): ReactElement {
  const translate = useTranslate();
  const season = useRecordContext<StaffSeason>();
  return (
    <FormPage
      title={season ? translateText(season.title) : translate("awards.createTitle")}
      backPath={season ? `/seasons/${season.id}/show` : "/seasons"}
      secondaryAction={<DeleteRecordButton confirmTitle={translate("awards.deleteTitle")} />}
    >
      <Section>
        <LocalizedTextInput source="title" label={translate("awards.fields.title")} isRequired />
        <FieldRow>
          {["startsAt", "endsAt"].map((source) => (
            <DateTimeInput
              key={source}
              source={source}
              label={`awards.fields.${source}`}
              helperText={`awards.${source}Hint`}
              parse={parseLocalTime}
              validate={required()}
            />
          ))}
        </FieldRow>
      </Section>
    </FormPage>
  );
}

export function SeasonCreate(): ReactElement {
  return (
    <CreateBase redirect="show">
      <SeasonForm />
    </CreateBase>
  );
}

export function SeasonEdit(): ReactElement {
  return (
    <EditPage redirect="show">
      <SeasonForm />
    </EditPage>
  );
}
