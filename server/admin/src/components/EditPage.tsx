import type { ReactElement, ReactNode } from "react";
import { EditBase, type EditBaseProps } from "react-admin";
import { LoadingState } from "./LoadingState.tsx";

type Props = Pick<EditBaseProps, "redirect"> & { children: ReactNode };

/** Loads the record of the current route for a `FormPage`, and saves it pessimistically. */
export function EditPage({ redirect, children }: Props): ReactElement {
  return (
    <EditBase mutationMode="pessimistic" loading={<LoadingState />} redirect={redirect}>
      {children}
    </EditBase>
  );
}
