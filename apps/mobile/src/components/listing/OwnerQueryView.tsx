import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useAccountGate } from "@/context/account-gate-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";

/** A `QueryView` with a signed-out state. Cached data stays, so an expired token keeps a form. */
export function OwnerQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactNode {
  const { t } = useTranslation();
  const { requireAccount } = useAccountGate();
  const isSignedIn = useIsSignedIn();
  if (isSignedIn || props.query.data !== undefined) return <QueryView {...props} />;
  return (
    <EmptyState
      icon="storefront-outline"
      title={t("listing.list.signedOutTitle")}
      message={t("listing.list.signedOutMessage")}
      action={{
        label: t("listing.list.signIn"),
        onPress: () => requireAccount(props.query.refetch),
      }}
    />
  );
}
