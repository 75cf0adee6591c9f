import { FormHelperText, Stack, TextField, ToggleButton, ToggleButtonGroup } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { MAX_PERIOD_DAYS } from "../../../../src/modules/reports/limits.ts";
import { getRecentPeriod, isPeriodValid, type Period } from "./period.ts";

const PRESET_DAY_COUNTS = [7, 30, 90, 365];

type Props = { initialPeriod: Period; onChange: (period: Period) => void };

/** Reports only valid periods: a date is incomplete while it is being typed. */
export function PeriodPicker({ initialPeriod, onChange }: Props): ReactElement {
  const translate = useTranslate();
  const [draft, setDraft] = useState(initialPeriod);
  const isValid = isPeriodValid(draft);
  const selectedDayCount = PRESET_DAY_COUNTS.find((dayCount) => {
    const preset = getRecentPeriod(dayCount);
    return preset.from === draft.from && preset.to === draft.to;
  });

  function updateDraft(period: Period): void {
    setDraft(period);
    if (isPeriodValid(period)) onChange(period);
  }

  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
      <ToggleButtonGroup
        size="small"
        value={selectedDayCount ?? null}
        aria-label={translate("reports.period.label")}
        sx={{ bgcolor: "background.paper" }}
        exclusive
      >
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <ToggleButton
            key={dayCount}
            value={dayCount}
            onClick={() => updateDraft(getRecentPeriod(dayCount))}
            sx={{ px: 1.75 }}
          >
            {translate("reports.period.days", { smart_count: dayCount })}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      {(["from", "to"] as const).map((field) => (
        <TextField
          key={field}
          type="date"
          label={translate(`reports.period.${field}`)}
          value={draft[field]}
          error={!isValid}
          onChange={(event) => updateDraft({ ...draft, [field]: event.target.value })}
          slotProps={{ inputLabel: { shrink: true } }}
          sx={{ width: 160, m: 0 }}
        />
      ))}
      {!isValid && (
        <FormHelperText role="alert" sx={{ m: 0 }} error>
          {translate("reports.period.invalid", { limit: MAX_PERIOD_DAYS })}
        </FormHelperText>
      )}
    </Stack>
  );
}
