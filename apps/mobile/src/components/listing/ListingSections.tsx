import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { getListingState, type ListingLink, SETUP_STEPS } from "@/domain/listing";
import type { Listing } from "@/types/api.generated";
import { ListingLinkRow } from "./ListingLinkRow";
import { SetupChecklist } from "./SetupChecklist";

const OPTIONAL_LINKS: ListingLink[] = ["coaches", "closures"];

/** The links to a gym's screens. A draft gets them as a checklist. */
export function ListingSections({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();

  function renderRow(link: ListingLink): ReactNode {
    return <ListingLinkRow key={link} listing={listing} link={link} />;
  }

  if (listing.status === "draft") {
    return (
      <>
        <SetupChecklist listing={listing} />
        <Section variant="quiet" title={t("listing.hub.optionalSection")}>
          {OPTIONAL_LINKS.map(renderRow)}
        </Section>
      </>
    );
  }
  return (
    <>
      <Section variant="quiet" title={t("listing.hub.visitorsSection")}>
        {renderRow("dashboard")}
        {renderRow("visitCode")}
        {getListingState(listing) === "published" && renderRow("publicPage")}
      </Section>
      <Section variant="quiet" title={t("listing.hub.listingSection")}>
        {[...SETUP_STEPS, ...OPTIONAL_LINKS].map(renderRow)}
      </Section>
    </>
  );
}
