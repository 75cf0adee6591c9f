import { Autocomplete, TextField } from "@mui/material";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { listStaffPerformancesOptions } from "../../api/generated/@tanstack/react-query.gen.ts";
import type { StaffPerformance } from "../../api/generated/types.gen.ts";
import { formatVenueTime } from "../../lib/formatTime.ts";
import { PerformanceCell } from "../../components/PerformanceCell.tsx";

const OPTION_COUNT = 50;

export function PerformanceFilter({
  onChange,
}: {
  onChange: (performanceId: string | undefined) => void;
}): ReactElement {
  const translate = useTranslate();
  const [searchText, setSearchText] = useState("");
  const [isOpen, setIsOpen] = useState(false);
  const performances = useQuery({
    ...listStaffPerformancesOptions({
      query: { q: searchText, sort: "startsAt", perPage: OPTION_COUNT },
    }),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });

  return (
    <Autocomplete<StaffPerformance>
      options={performances.data?.items ?? []}
      loading={performances.isPending}
      loadingText={translate("common.loading")}
      noOptionsText={performances.error?.message ?? translate("reports.noMatches")}
      clearText={translate("ra.action.clear_input_value")}
      filterOptions={(options) => options}
      getOptionKey={(option) => option.id}
      getOptionLabel={(option) => `${option.showTitle}, ${formatVenueTime(option.startsAt)}`}
      isOptionEqualToValue={(option, value) => option.id === value.id}
      onOpen={() => setIsOpen(true)}
      onClose={() => setIsOpen(false)}
      onInputChange={(_event, text, reason) => setSearchText(reason === "input" ? text : "")}
      onChange={(_event, option) => onChange(option?.id)}
      renderOption={({ key, ...props }, option) => (
        <li key={key} {...props}>
          <PerformanceCell {...option} />
        </li>
      )}
      renderInput={(params) => (
        <TextField {...params} label={translate("reports.performance")} sx={{ m: 0 }} />
      )}
      sx={{ flex: "1 1 240px", width: "auto" }}
    />
  );
}
