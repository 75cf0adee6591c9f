import type { ReactElement, ReactNode } from "react";
import { EditBase, type EditBaseProps, useEditContext } from "react-admin";
import { ErrorState, silentQueryOptions } from "./ErrorState.tsx";
import { LoadingState } from "./LoadingState.tsx";

type Props = Pick<EditBaseProps, "redirect"> & { children: ReactNode };

function EditError(): ReactElement {
  const { error, refetch } = useEditContext();
  return <ErrorState error={error} onRetry={refetch} />;
}

/** Loads the record of the current route for a `FormPage`, and saves it pessimistically. */
export function EditPage({ redirect, children }: Props): ReactElement {
  return (
    <EditBase
      mutationMode="pessimistic"
      queryOptions={silentQueryOptions}
      loading={<LoadingState />}
      error={<EditError />}
      redirect={redirect}
    >
      {children}
    </EditBase>
  );
}
