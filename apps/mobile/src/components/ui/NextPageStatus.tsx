import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Page, PagedQuery } from "@/lib/paging";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { Column } from "./Stack";

/** Follows a list's last loaded row: it loads the next page, and says why that failed. */
export function NextPageStatus({ query }: { query: PagedQuery<Page<unknown>> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        variant="secondary"
        size="medium"
        label={t("common.loadMore")}
        isLoading={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </Column>
  );
}
