import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import Card from "@/components/Card";
import Divider from "@/components/Divider";

type Props = { children: ReactNode };

/** A card of rows with a divider between each pair. */
export default function ListCard({ children }: Props): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
