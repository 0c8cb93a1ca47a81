import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountDeletionForm } from "@/components/account/AccountDeletionForm";
import { AccountRow } from "@/components/account/AccountRow";
import { ActivitySections } from "@/components/account/ActivitySections";
import { DisplayNameEditor } from "@/components/account/DisplayNameEditor";
import { HelpSection } from "@/components/account/HelpSection";
import { PreferenceSections } from "@/components/account/PreferenceSections";
import { ProfileCard } from "@/components/account/ProfileCard";
import { SignInCard } from "@/components/account/SignInCard";
import { SignOutButton } from "@/components/account/SignOutButton";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCurrentUserQuery } from "@/hooks/auth/use-current-user";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { queryKeys } from "@/lib/query-keys";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const userQuery = useCurrentUserQuery();
  // The sheets do not depend on `isSignedIn`, so their forms survive an expired token.
  const [openSheet, setOpenSheet] = useState<"displayName" | "deletion" | null>(null);

  function refreshAccount(): ReturnType<typeof userQuery.refetch> {
    void queryClient.invalidateQueries({ queryKey: queryKeys.account.all });
    return userQuery.refetch({ cancelRefetch: false });
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen>
      <TabHeader title={t("common.tabs.Account")} />
      <ScrollContent
        // The key scrolls back to the top after a sign-in or sign-out.
        key={String(isSignedIn)}
        onRefresh={isSignedIn ? refreshAccount : undefined}
      >
        {isSignedIn ? (
          <QueryView query={userQuery} skeleton={<RowsSkeleton rowCount={1} />}>
            {(user) => <ProfileCard user={user} onEditName={() => setOpenSheet("displayName")} />}
          </QueryView>
        ) : (
          <SignInCard />
        )}
        <ActivitySections />
        <PreferenceSections />
        {isSignedIn && (
          <Section variant="quiet" title={t("account.sections.safety")}>
            {userQuery.data?.isModerator && <AccountRow destination="moderation" />}
            <AccountRow destination="blockedUsers" />
          </Section>
        )}
        <HelpSection />
        {isSignedIn && (
          <Column gap="xs">
            <SignOutButton />
            <Button
              variant="destructiveText"
              size="medium"
              label={t("account.deletion.action")}
              onPress={() => setOpenSheet("deletion")}
            />
          </Column>
        )}
      </ScrollContent>
      {openSheet !== null && (
        <Sheet onClose={closeSheet}>
          {openSheet === "displayName" && <DisplayNameEditor onSaved={closeSheet} />}
          {openSheet === "deletion" && <AccountDeletionForm onDeleted={closeSheet} />}
        </Sheet>
      )}
    </Screen>
  );
}
