import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton, Skeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";

/** Replaces `ReviewForm` while `query` loads its data, or has failed to. */
export function ReviewFormFallback({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <ScrollContent>
      <QueryView
        query={query}
        skeleton={
          <Column gap="xl">
            <Column gap="md" align="center">
              <Skeleton width="70%" height={22} />
              <Skeleton width={240} height={44} />
              <Skeleton width={100} height={16} />
            </Column>
            <Skeleton height={146} />
            <RowsSkeleton rowCount={2} />
          </Column>
        }
      />
    </ScrollContent>
  );
}
