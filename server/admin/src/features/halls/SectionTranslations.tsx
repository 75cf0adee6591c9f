import { Box, Button, TextField, Typography } from "@mui/material";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { MAX_NAME_LENGTH } from "../../../../src/modules/halls/plan/plannedSeat.ts";
import type { PlannedSeat } from "../../api/generated/types.gen.ts";
import { Section } from "../../components/Section.tsx";
import { contentLocales, type LocalizedText } from "../../lib/locale.ts";

type Props = {
  seats: PlannedSeat[];
  sectionNames: Map<string, LocalizedText>;
  onChange: (sectionNames: Map<string, LocalizedText>) => void;
};

export function SectionTranslations({ seats, sectionNames, onChange }: Props): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(sectionNames.size > 0);
  const sections = isOpen ? [...new Set(seats.map((seat) => seat.section))] : [];
  return (
    <Section
      title={translate("halls.translations.title")}
      description={translate("halls.translations.description")}
      sx={isOpen ? undefined : { "& > :first-of-type": { mb: 0 } }}
      actions={
        !isOpen && (
          <Button variant="outlined" onClick={() => setIsOpen(true)}>
            {translate("halls.translations.add")}
          </Button>
        )
      }
    >
      <Box
        sx={{
          display: "grid",
          gridTemplateColumns: { md: "repeat(4, 1fr)" },
          columnGap: 1.5,
          alignItems: "center",
        }}
      >
        {sections.map((section) => {
          const text = sectionNames.get(section) ?? { kk: "", ru: "", en: "" };
          return (
            <Fragment key={section}>
              <Typography fontWeight={700} sx={{ overflowWrap: "anywhere" }}>
                {section}
              </Typography>
              {contentLocales.map((locale) => {
                const language = translate(`common.languages.${locale}`);
                return (
                  <TextField
                    key={locale}
                    label={language}
                    value={text[locale]}
                    onChange={(event) =>
                      onChange(
                        new Map(sectionNames).set(section, {
                          ...text,
                          [locale]: event.target.value,
                        }),
                      )
                    }
                    slotProps={{
                      htmlInput: {
                        lang: locale,
                        maxLength: MAX_NAME_LENGTH,
                        "aria-label": `${section}: ${language}`,
                      },
                    }}
                  />
                );
              })}
            </Fragment>
          );
        })}
      </Box>
    </Section>
  );
}
