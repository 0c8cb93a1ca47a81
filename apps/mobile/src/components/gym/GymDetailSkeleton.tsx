import type { ReactNode } from "react";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { RADIUS } from "@/theme/metrics";

export function GymDetailSkeleton(): ReactNode {
  return (
    <Column gap="xxl">
      <Skeleton height={180} radius={RADIUS.card} />
      <Column gap="md">
        <Skeleton width="70%" height={30} />
        <Skeleton width="45%" height={14} />
        <Skeleton width="60%" height={14} />
      </Column>
      <Column gap="md">
        <Skeleton width="35%" height={22} />
        <Skeleton height={50} />
        <Skeleton height={68} />
        <Skeleton height={68} />
      </Column>
    </Column>
  );
}
