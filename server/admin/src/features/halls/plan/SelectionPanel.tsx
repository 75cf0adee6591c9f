import AccessibleOutlined from "@mui/icons-material/AccessibleOutlined";
import { Autocomplete, Button, Stack, TextField, Typography } from "@mui/material";
import { type FormEvent, type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { MAX_NAME_LENGTH } from "../../../../../src/modules/halls/plan/plannedSeat.ts";
import type { PlannedSeat } from "../../../api/generated/types.gen.ts";

type Props = {
  selectedSeats: PlannedSeat[];
  zones: string[];
  onUpdate: (changes: Partial<PlannedSeat>) => void;
  /** Absent when the selection is the whole hall. */
  onRemove?: () => void;
};

export function SelectionPanel({ selectedSeats, zones, onUpdate, onRemove }: Props): ReactElement {
  const translate = useTranslate();
  const [zoneInput, setZoneInput] = useState("");
  const zoneName = zoneInput.trim();
  const isWheelchairSpace = selectedSeats.every((seat) => seat.isWheelchairSpace);

  function submitZone(event: FormEvent): void {
    event.preventDefault();
    const existingZone = zones.find((zone) => zone.toLowerCase() === zoneName.toLowerCase());
    onUpdate({ zone: existingZone ?? zoneName });
  }

  if (selectedSeats.length === 0) {
    return (
      <Typography variant="body2" color="textSecondary">
        {translate("halls.plan.selectionHint")}
      </Typography>
    );
  }
  return (
    <Stack component="form" spacing={1} useFlexGap onSubmit={submitZone}>
      <Typography variant="h3" role="status">
        {translate("halls.plan.selected", { smart_count: selectedSeats.length })}
      </Typography>
      <Autocomplete
        freeSolo
        disableClearable
        options={zones}
        inputValue={zoneInput}
        onInputChange={(_event, value) => setZoneInput(value.slice(0, MAX_NAME_LENGTH))}
        renderInput={(props) => (
          <TextField
            {...props}
            label={translate("halls.fields.zone")}
            helperText={translate("halls.plan.zoneHint")}
          />
        )}
      />
      <Button type="submit" variant="contained" disabled={!zoneName}>
        {translate("halls.plan.setZone")}
      </Button>
      <Button
        variant="outlined"
        startIcon={<AccessibleOutlined />}
        onClick={() => onUpdate({ isWheelchairSpace: !isWheelchairSpace })}
      >
        {translate(isWheelchairSpace ? "halls.plan.unmarkWheelchair" : "halls.plan.markWheelchair")}
      </Button>
      <Button color="error" disabled={!onRemove} onClick={onRemove}>
        {translate("halls.plan.removeSeats")}
      </Button>
    </Stack>
  );
}
