import { Drama } from "lucide-react";
import { type ReactElement, useState } from "react";
import type { DoorPerformance } from "../../src/api/generated/types.gen.ts";
import { formatStartTime } from "../lib/describeScan.ts";
import { getMessages } from "../messages.ts";

type Props = {
  performances: DoorPerformance[];
  selectedId: string | undefined;
  onSelect: (performanceId: string) => void;
};

export function PerformancePicker({ performances, selectedId, onSelect }: Props): ReactElement {
  const messages = getMessages().setup;
  const [searchText, setSearchText] = useState("");
  const searchWords = searchText.toLowerCase().split(/\s+/);
  const matches = performances.filter(({ showTitle, cityName, venueName }) => {
    const text = `${showTitle} ${cityName} ${venueName}`.toLowerCase();
    return searchWords.every((word) => text.includes(word));
  });

  if (performances.length === 0) return <p className="card secondary">{messages.empty}</p>;
  return (
    <div className="stack" role="radiogroup" aria-label={messages.performance}>
      <input
        type="search"
        aria-label={messages.search}
        placeholder={messages.search}
        value={searchText}
        onChange={(event) => setSearchText(event.target.value)}
      />
      {matches.length === 0 && <p className="card secondary">{messages.noMatch}</p>}
      {matches.map((performance) => (
        <label key={performance.id} className="option row">
          <span className="thumbnail large tinted" data-tone="warning">
            <Drama />
            {performance.posterThumbnailUrl && (
              <img src={performance.posterThumbnailUrl} alt="" loading="lazy" />
            )}
          </span>
          <span className="grow">
            <span className="show-title">{performance.showTitle}</span>
            <b>{formatStartTime(performance)}</b>
            <span className="caption">
              {performance.cityName} · {performance.venueName}
            </span>
          </span>
          <input
            type="radio"
            name="performance"
            value={performance.id}
            checked={performance.id === selectedId}
            onChange={() => onSelect(performance.id)}
          />
        </label>
      ))}
    </div>
  );
}
