import type { ReactElement } from "react";
import { useGetOne } from "react-admin";
import { useParams } from "react-router-dom";
import type { StaffHall } from "../../api/generated/types.gen.ts";
import { ErrorState } from "../../components/ErrorState.tsx";
import { LoadingState } from "../../components/LoadingState.tsx";
import { HallEditor } from "./HallEditor.tsx";

// Gives the query its own key: react-admin fills the default one with list rows, which lack seats.
const meta = { includesSeats: true };

export function HallEdit(): ReactElement {
  const { id = "" } = useParams();
  // The editor copies the hall once, so it must start from fresh data and not be refetched.
  const { data, error, refetch } = useGetOne<StaffHall>(
    "halls",
    { id, meta },
    { gcTime: 0, staleTime: Infinity },
  );
  if (data) return <HallEditor key={id} hall={data} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
