import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { getListingState, type ListingState } from "@/domain/listing";
import type { Tone } from "@/theme/colors";
import type { Listing } from "@/types/api.generated";

const APPEARANCES: Record<ListingState, { tone: Tone; icon: IconName }> = {
  draft: { tone: "warning", icon: "pencil" },
  published: { tone: "accent", icon: "checkmark-circle" },
  hidden: { tone: "neutral", icon: "eye-off" },
  suspended: { tone: "danger", icon: "ban" },
};

export function ListingStatusTag({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const state = getListingState(listing);
  return <Tag label={t(`listing.states.${state}`)} {...APPEARANCES[state]} />;
}
