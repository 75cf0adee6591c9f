import type { ReactElement } from "react";
import CardListSkeleton from "@/components/CardListSkeleton";
import Skeleton from "@/components/Skeleton";
import { radii } from "@/constants/layout";

export default function DiscussionSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="60%" height={56} radius={radii.md} />
      <CardListSkeleton />
    </>
  );
}
