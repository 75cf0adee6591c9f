import type { ReactElement } from "react";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { radii, SCREEN_PADDING, spacing } from "@/constants/layout";

type Props = { posterHeight: number; posterOverlap: number; headerBottom: number };

export default function ShowSkeleton({
  posterHeight,
  posterOverlap,
  headerBottom,
}: Props): ReactElement {
  return (
    <>
      <Skeleton
        width="auto"
        height={posterHeight}
        radius={0}
        style={{
          marginTop: -headerBottom,
          marginHorizontal: -SCREEN_PADDING,
          marginBottom: -posterOverlap - spacing.md,
        }}
      />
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
