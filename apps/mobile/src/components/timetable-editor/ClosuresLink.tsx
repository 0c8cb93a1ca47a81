import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useFormatters } from "@/i18n/use-formatters";
import type { Listing } from "@/types/api.generated";

export function ClosuresLink({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const today = useCurrentTime().now.date;
  const nextClosure = listing.closures.find(({ endDate }) => endDate >= today);

  return (
    <Section variant="quiet" title={t("timetableEditor.closures.sectionTitle")}>
      <ListRow
        leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
        title={t("timetableEditor.closures.title")}
        subtitle={
          nextClosure
            ? formatDateRange(nextClosure.startDate, nextClosure.endDate)
            : t("timetableEditor.closures.linkHint")
        }
        onPress={() => navigation.navigate("GymClosures", { gymId: listing.id })}
      />
    </Section>
  );
}
