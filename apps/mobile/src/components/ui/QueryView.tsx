import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useErrorTranslator } from "@/hooks/ui/use-error-translator";
import { isConnectionError, isNotFoundError } from "@/lib/api-error";
import { EmptyState } from "./EmptyState";

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown only while nothing is cached. */
  skeleton: ReactNode;
  /** Replaces the general state for a 404. */
  notFoundState?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/**
 * Renders a query's data, or its loading, offline, error or not found state. Cached data wins over
 * every error but a 404, which means that the cached resource no longer exists.
 */
export function QueryView<Data>({
  query,
  skeleton,
  notFoundState,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { translateError } = useErrorTranslator();
  const { data, error } = query;
  const retryAction = { label: t("common.retry"), onPress: () => void query.refetch() };

  if (isNotFoundError(error)) {
    return (
      notFoundState ?? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t("common.notFoundTitle")}
          message={t("common.notFoundMessage")}
        />
      )
    );
  }
  if (data !== undefined) return children?.(data);
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t("common.offlineTitle")}
        message={t("common.offlineMessage")}
        action={retryAction}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("common.loadFailedTitle")}
        message={translateError(error)}
        action={retryAction}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flexShrink: 1, overflow: "hidden" } });
