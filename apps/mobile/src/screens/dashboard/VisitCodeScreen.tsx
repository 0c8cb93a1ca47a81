import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { PosterFooter } from "@/components/visit-code/PosterFooter";
import { PosterPreview } from "@/components/visit-code/PosterPreview";
import { RegenerateCodeButton } from "@/components/visit-code/RegenerateCodeButton";
import { getListingState } from "@/domain/listing";
import { useListing } from "@/hooks/listing/use-listings";
import { useVisitCode } from "@/hooks/visit-code/use-visit-code";
import type { ScreenProps } from "@/navigation/routes";
import { RADIUS } from "@/theme/metrics";

export function VisitCodeScreen({ route }: ScreenProps<"VisitCode">): ReactNode {
  const { t } = useTranslation();
  const { gymId } = route.params;
  // This screen opens from the listing, so the listing is cached.
  const listing = useListing(gymId).data;
  const { data: visitCode, error, refetch } = useVisitCode(gymId);
  const poster = listing && visitCode && { gymName: listing.name, payload: visitCode.payload };

  return (
    <Screen>
      <ScreenHeader title={t("dashboard.visitCode.title")} />
      <ScrollContent gap="md">
        {listing && getListingState(listing) !== "published" && (
          <Notice
            tone="warning"
            icon="eye-off-outline"
            title={t("dashboard.visitCode.notPublic")}
          />
        )}
        <AccountQueryView
          query={{ data: poster, error, refetch }}
          skeleton={<Skeleton height={440} radius={RADIUS.card} />}
        >
          {(loadedPoster) => (
            <>
              <PosterPreview {...loadedPoster} />
              <Text color="secondaryText" align="center">
                {t("dashboard.visitCode.advice")}
              </Text>
              <RegenerateCodeButton gymId={gymId} />
            </>
          )}
        </AccountQueryView>
      </ScrollContent>
      {poster && <PosterFooter {...poster} />}
    </Screen>
  );
}
