import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { useLanguage } from "@/hooks/useLanguage";
import type { Performance } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { ALL_DATES, getVenueMonth, THIS_WEEKEND, type DateFilter } from "@/lib/dateFilter";
import { formatVenueDate } from "@/lib/formatDate";
import type { Language } from "@/lib/language";

type Props = {
  performances: Performance[];
  value: DateFilter;
  onChange: (filter: DateFilter) => void;
};

type Option = { filter: DateFilter; label: string };

/** The months that have a performance. A name that repeats a year later gets its year. */
function listMonthOptions(performances: Performance[], language: Language): Option[] {
  const months = [...new Set(performances.map(({ startsAt }) => getVenueMonth(startsAt)))].sort();
  const names = months.map((month) =>
    capitalize(formatVenueDate(`${month}-01T00:00:00+00:00`, language, "month")),
  );
  return months.map((month, index) => {
    const name = names[index] ?? month;
    const isRepeated = names.indexOf(name) < index;
    return { filter: month, label: isRepeated ? `${name} ${month.slice(0, 4)}` : name };
  });
}

export default function DateChips({ performances, value, onChange }: Props): ReactElement {
  const { t } = useTranslation("playbill");
  const language = useLanguage();
  const options: Option[] = [
    { filter: ALL_DATES, label: t("allDates") },
    { filter: THIS_WEEKEND, label: t("thisWeekend") },
    ...listMonthOptions(performances, language),
  ];

  return (
    <ChipRow>
      {options.map(({ filter, label }) => (
        <Chip
          key={filter}
          label={label}
          isSelected={filter === value}
          onPress={() => onChange(filter === value ? ALL_DATES : filter)}
        />
      ))}
    </ChipRow>
  );
}
