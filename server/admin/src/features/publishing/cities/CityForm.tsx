import type { ReactElement } from "react";
import { CreateBase, required, SelectInput, useRecordContext, useTranslate } from "react-admin";
import { useFormContext, useWatch } from "react-hook-form";
import type { StaffCity } from "../../../api/generated/types.gen.ts";
import { DeleteRecordButton } from "../../../components/DeleteRecordButton.tsx";
import { EditPage } from "../../../components/EditPage.tsx";
import { FieldRow } from "../../../components/FieldRow.tsx";
import { FormPage } from "../../../components/FormPage.tsx";
import { LocalizedTextInput } from "../../../components/LocalizedTextInput.tsx";
import { Section } from "../../../components/Section.tsx";
import { createChoices } from "../../../lib/createChoices.ts";
import { translateText } from "../../../lib/locale.ts";
import { formatTimeZone, timeZonesByCountry } from "./timeZones.ts";

type CountryCode = StaffCity["countryCode"];

const defaultValues = { countryCode: "KZ", timeZone: "Asia/Almaty" };
const countryChoices = createChoices("publishing.countries", Object.keys(timeZonesByCountry));

function LocationInputs(): ReactElement {
  const translate = useTranslate();
  const { setValue } = useFormContext();
  const [countryCode, timeZone] = useWatch<StaffCity, ["countryCode", "timeZone"]>({
    name: ["countryCode", "timeZone"],
  });
  const timeZones = new Set([...timeZonesByCountry[countryCode], timeZone]);

  return (
    <FieldRow>
      <SelectInput
        source="countryCode"
        label="publishing.cities.country"
        choices={countryChoices}
        validate={required()}
        onChange={(event) =>
          setValue("timeZone", timeZonesByCountry[event.target.value as CountryCode][0])
        }
      />
      <SelectInput
        source="timeZone"
        label="publishing.cities.timeZone"
        helperText="publishing.cities.timeZoneHint"
        choices={[...timeZones].map((id) => ({ id, name: formatTimeZone(id, translate) }))}
        validate={required()}
      />
    </FieldRow>
  );
}

function CityForm(): ReactElement {
  const translate = useTranslate();
  const city = useRecordContext<StaffCity>();
  return (
    <FormPage
      title={city ? translateText(city.name) : translate("publishing.cities.createTitle")}
      backPath="/cities"
      defaultValues={defaultValues}
      secondaryAction={
        <DeleteRecordButton confirmTitle={translate("publishing.cities.deleteTitle")} />
      }
    >
      <Section>
        <LocalizedTextInput source="name" label={translate("publishing.cities.name")} isRequired />
        <LocationInputs />
      </Section>
    </FormPage>
  );
}

export function CityCreate(): ReactElement {
  return (
    <CreateBase redirect="list">
      <CityForm />
    </CreateBase>
  );
}

export function CityEdit(): ReactElement {
  return (
    <EditPage>
      <CityForm />
    </EditPage>
  );
}
