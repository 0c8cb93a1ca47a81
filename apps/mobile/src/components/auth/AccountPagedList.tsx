import type { ComponentProps, ReactNode } from "react";
import { PagedList } from "@/components/ui/PagedList";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { SignedOutState } from "./SignedOutState";

/** A `PagedList` with a signed-out state. */
export function AccountPagedList<Item extends { id: string }>(
  props: ComponentProps<typeof PagedList<Item>>,
): ReactNode {
  const needsSignIn = !useIsSignedIn() && props.query.data === undefined;
  if (!needsSignIn) return <PagedList {...props} />;

  return (
    <ScrollContent>
      <SignedOutState />
    </ScrollContent>
  );
}
