import type { ReactElement } from "react";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { radii } from "@/constants/layout";

export default function ShowSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={150} radius={radii.lg} />
      <Card>
        <Skeleton width="60%" height={28} />
        <Skeleton width="70%" height={24} radius={radii.pill} />
        <Skeleton />
        <Skeleton width="80%" />
        <Skeleton height={48} radius={radii.md} />
      </Card>
      <Card>
        <Skeleton width="35%" height={20} />
        <Skeleton height={54} radius={radii.md} />
        <Skeleton height={54} radius={radii.md} />
      </Card>
    </>
  );
}
