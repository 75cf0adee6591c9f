import { Box, Stack } from "@mui/material";
import type { ReactElement } from "react";
import {
  CreateBase,
  NumberInput,
  required,
  SelectInput,
  useRecordContext,
  useTranslate,
} from "react-admin";
import type { StaffShow } from "../../../api/generated/types.gen.ts";
import { DeleteRecordButton } from "../../../components/DeleteRecordButton.tsx";
import { EditPage } from "../../../components/EditPage.tsx";
import { FieldRow } from "../../../components/FieldRow.tsx";
import { FormPage } from "../../../components/FormPage.tsx";
import { LocalizedTextInput } from "../../../components/LocalizedTextInput.tsx";
import { Section } from "../../../components/Section.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { createChoices } from "../../../lib/createChoices.ts";
import { translateText } from "../../../lib/locale.ts";
import { PosterInput } from "./PosterInput.tsx";
import { PublicationButton } from "./PublicationButton.tsx";
import { PublicationChip } from "./PublicationChip.tsx";
import { ShowPerformances } from "./ShowPerformances.tsx";

const ageRatings: StaffShow["ageRating"][] = ["0+", "6+", "12+", "14+", "16+", "18+"];
const languages: StaffShow["language"][] = ["kk", "ru", "ky", "en", "wordless"];
const defaultValues = { ageRating: "12+", language: "kk", posterId: null, posterUrl: null };

function ShowForm(): ReactElement {
  const translate = useTranslate();
  const show = useRecordContext<StaffShow>();
  return (
    <FormPage
      title={
        show ? (
          <ShowTitle>{translateText(show.title)}</ShowTitle>
        ) : (
          translate("publishing.shows.createTitle")
        )
      }
      subtitle={
        show ? (
          <PublicationChip published={show.published} />
        ) : (
          translate("publishing.shows.createHint")
        )
      }
      backPath="/shows"
      actions={show && <PublicationButton show={show} />}
      defaultValues={defaultValues}
      secondaryAction={
        !show?.published && (
          <DeleteRecordButton confirmTitle={translate("publishing.shows.deleteTitle")} />
        )
      }
    >
      <Box
        sx={{
          display: "grid",
          gap: 2,
          alignItems: "start",
          gridTemplateColumns: { md: "minmax(0, 1fr) 340px" },
        }}
      >
        <Section
          title={translate("publishing.shows.about")}
          description={translate("publishing.shows.translationHint")}
        >
          <LocalizedTextInput
            source="title"
            label={translate("publishing.shows.title")}
            isRequired
          />
          <LocalizedTextInput
            source="description"
            label={translate("publishing.shows.description")}
            multiline
          />
          <LocalizedTextInput
            source="castLine"
            label={translate("publishing.shows.castLine")}
            multiline
          />
          <FieldRow>
            <NumberInput
              source="durationMin"
              label="publishing.shows.durationMin"
              step={5}
              validate={required()}
            />
            <SelectInput
              source="ageRating"
              label="publishing.shows.ageRating"
              choices={ageRatings}
              validate={required()}
            />
            <SelectInput
              source="language"
              label="publishing.shows.language"
              choices={createChoices("publishing.shows.languages", languages)}
              validate={required()}
            />
          </FieldRow>
        </Section>
        <Stack spacing={2}>
          <Section title={translate("publishing.shows.poster")}>
            <PosterInput />
          </Section>
          {show && <ShowPerformances showId={show.id} />}
        </Stack>
      </Box>
    </FormPage>
  );
}

export function ShowCreate(): ReactElement {
  return (
    <CreateBase redirect="edit">
      <ShowForm />
    </CreateBase>
  );
}

export function ShowEdit(): ReactElement {
  return (
    <EditPage redirect={false}>
      <ShowForm />
    </EditPage>
  );
}
