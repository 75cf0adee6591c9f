import { useMutation, useQuery } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, useState } from "react";
import { MAX_ENTRANCE_LENGTH } from "../../../src/modules/checkIns/scannerProtocol.ts";
import { listDoorPerformances } from "../../src/api/generated/sdk.gen.ts";
import type { StaffSession } from "../../src/api/session.ts";
import { Notice } from "../components/Notice.tsx";
import { PerformancePicker } from "../components/PerformancePicker.tsx";
import { useRecords } from "../hooks/useRecords.ts";
import type { Door } from "../lib/door.ts";
import { getMessages } from "../messages.ts";
import { REQUEST_TIMEOUT_MS } from "../offline/scans.ts";

type Props = {
  session: StaffSession;
  previousDoor: Door | null;
  onSubmit: (door: Door) => void;
  onSignOut: () => Promise<void>;
};

export function SetupPage({ session, previousDoor, onSubmit, onSignOut }: Props): ReactElement {
  const messages = getMessages();
  const { queuedCount } = useRecords();
  const [performanceId, setPerformanceId] = useState(previousDoor?.performance.id);
  const [entrance, setEntrance] = useState(previousDoor?.entrance ?? "");
  const signOut = useMutation({ mutationFn: onSignOut });
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ["performances"],
    queryFn: async () =>
      (await listDoorPerformances({ signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })).data.items,
  });
  // Without the list, staff can still return to the performance that they were scanning.
  const performances = data ?? (previousDoor ? [previousDoor.performance] : undefined);
  const performance = performances?.find(({ id }) => id === performanceId);

  function submitDoor(event: FormEvent): void {
    event.preventDefault();
    if (!performance) return;
    onSubmit({ performance, entrance: entrance.trim() || messages.setup.defaultEntrance });
  }

  return (
    <>
      <div>
        <h1>{messages.setup.title}</h1>
        <p className="row account">
          <span className="grow secondary">{session.staffMember.name}</span>
          {session.staffMember.role !== "scanner" && (
            <a className="link" href="/admin/">
              {messages.setup.admin}
            </a>
          )}
          <button className="link" disabled={signOut.isPending} onClick={() => signOut.mutate()}>
            {messages.setup.signOut}
          </button>
        </p>
      </div>
      {queuedCount > 0 && <Notice tone="warning">{messages.sync.queued(queuedCount)}</Notice>}
      {error && (
        <div className="card">
          <Notice tone="danger">{error.message}</Notice>
          <button className="button" onClick={() => refetch()}>
            {messages.retry}
          </button>
        </div>
      )}
      {performances && (
        <PerformancePicker
          performances={performances}
          selectedId={performanceId}
          onSelect={setPerformanceId}
        />
      )}
      {!performances && isPending && (
        <div className="skeleton" role="progressbar" aria-label={messages.loading} />
      )}
      <form className="sticky-action stack" onSubmit={submitDoor}>
        <label className="row">
          {messages.setup.entrance}
          <input
            className="grow"
            placeholder={messages.setup.defaultEntrance}
            maxLength={MAX_ENTRANCE_LENGTH}
            value={entrance}
            onChange={(event) => setEntrance(event.target.value)}
          />
        </label>
        <button className="button primary" disabled={!performance}>
          {messages.setup.start}
        </button>
      </form>
    </>
  );
}
