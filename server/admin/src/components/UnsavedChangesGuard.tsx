import { type ReactElement, useRef } from "react";
import { useTranslate } from "react-admin";
import { useBeforeUnload, useBlocker } from "react-router-dom";
import { ConfirmDialog } from "./ConfirmDialog.tsx";

/** The location state of a navigation that follows a save, and so needs no confirmation. */
export const SAVED_LOCATION_STATE = { isSaved: true };

type Props = { hasChanges: boolean; description: string };

export function UnsavedChangesGuard({ hasChanges, description }: Props): ReactElement | null {
  const translate = useTranslate();
  // The dialog also closes after a confirmation, which must not reset the navigation in progress.
  const isProceeding = useRef(false);
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      hasChanges && !(historyAction === "PUSH" && nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => {
    if (hasChanges) event.preventDefault();
  });

  if (blocker.state !== "blocked") return null;
  return (
    <ConfirmDialog
      isDestructive
      title={translate("common.unsaved.title")}
      confirmLabel={translate("common.unsaved.leave")}
      cancelLabel={translate("common.unsaved.stay")}
      onConfirm={async () => {
        isProceeding.current = true;
        blocker.proceed();
      }}
      onClose={() => !isProceeding.current && blocker.reset()}
    >
      {description}
    </ConfirmDialog>
  );
}
