import type { ReactNode } from "react";
import type { DimensionValue } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import { RADIUS } from "@/theme/metrics";
import { Card } from "./Card";
import { Pulse } from "./Pulse";
import { Column, Row } from "./Stack";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = RADIUS.field }: SkeletonProps): ReactNode {
  const backgroundColor = useColors().border;
  return <Pulse style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

interface RowsSkeletonProps {
  rowCount?: number;
  /** Adds two lines of text under each row, as in a review. */
  hasParagraph?: boolean;
}

/** The shape of a list of rows, each with a picture, a title and a subtitle. */
export function RowsSkeleton({ rowCount = 4, hasParagraph = false }: RowsSkeletonProps): ReactNode {
  return (
    <Column gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={RADIUS.pill} />
            <Column fill gap="sm">
              <Skeleton width="55%" height={14} />
              <Skeleton width="35%" height={12} />
            </Column>
          </Row>
          {hasParagraph && <Skeleton height={12} />}
          {hasParagraph && <Skeleton width="70%" height={12} />}
        </Card>
      ))}
    </Column>
  );
}
