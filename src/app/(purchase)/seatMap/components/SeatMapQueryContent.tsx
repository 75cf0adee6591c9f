import type { ReactElement, ReactNode } from "react";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { QueryState } from "@/lib/api/combineQueries";
import SeatMapSkeleton from "./SeatMapSkeleton";

type Props<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** The skeleton and the content each render a `Screen`; the error state needs one to scroll. */
export default function SeatMapQueryContent<Data>({ query, children }: Props<Data>): ReactElement {
  const isOnline = useIsOnline();
  const isErrorShown = query.data === undefined && (query.isError || !isOnline);
  const content = (
    <QueryContent query={query} skeleton={<SeatMapSkeleton />}>
      {children}
    </QueryContent>
  );
  return isErrorShown ? <Screen>{content}</Screen> : content;
}
