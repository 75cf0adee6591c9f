import type { ReactElement } from "react";
import Skeleton from "@/components/Skeleton";
import { radii } from "@/constants/layout";

export default function DiscussionSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="60%" height={56} radius={radii.md} />
      <Skeleton height={104} radius={radii.lg} />
      <Skeleton height={128} radius={radii.lg} />
      <Skeleton height={104} radius={radii.lg} />
    </>
  );
}
