import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccountGate } from "@/context/account-gate-context";
import { useCurrentUser } from "@/hooks/auth/use-current-user";

const DESTINATIONS = {
  reviews: { route: "MyReviews", icon: "star-outline" },
  listings: { route: "MyListings", icon: "storefront-outline" },
  coachProfile: { route: "CoachProfile", icon: "ribbon-outline" },
  blockedUsers: { route: "BlockedUsers", icon: "ban-outline" },
  moderation: { route: "Moderation", icon: "flag-outline" },
} as const;

interface AccountRowProps {
  destination: keyof typeof DESTINATIONS;
  /** Replaces the row's general description. */
  status?: string;
}

/** A row that opens a screen of the account, after Sign in if needed. */
export function AccountRow({ destination, status }: AccountRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireAccount } = useAccountGate();
  const user = useCurrentUser();
  const { route, icon } = DESTINATIONS[destination];

  function openScreen(): void {
    navigation.navigate(route);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={t(`account.${destination}.title`)}
      subtitle={status ?? t(`account.${destination}.description`)}
      // The gate refuses while offline, but these screens can still show what is cached.
      onPress={user?.displayName ? openScreen : () => requireAccount(openScreen)}
    />
  );
}
