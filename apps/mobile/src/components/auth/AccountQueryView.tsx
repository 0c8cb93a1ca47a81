import type { ComponentProps, ReactNode } from "react";
import { QueryView } from "@/components/ui/QueryView";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { SignedOutState } from "./SignedOutState";

/** A `QueryView` with a signed-out state. Cached data stays, so an expired token keeps a form. */
export function AccountQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactNode {
  const needsSignIn = !useIsSignedIn() && props.query.data === undefined;
  return needsSignIn ? <SignedOutState /> : <QueryView {...props} />;
}
