import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BannedUserList } from "@/components/moderation/BannedUserList";
import { ReportQueue } from "@/components/moderation/ReportQueue";
import { SuspendedGymList } from "@/components/moderation/SuspendedGymList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

const LIST_NAMES = ["reports", "suspendedGyms", "bannedUsers"] as const;

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>("reports");
  const title = t("account.moderation.title");

  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={styles.selector}>
        <SegmentedControl
          label={title}
          options={LIST_NAMES.map((name) => ({
            value: name,
            label: t(`moderation.lists.${name}.title`),
          }))}
          value={listName}
          onChange={setListName}
        />
      </View>
      {listName === "reports" && <ReportQueue />}
      {listName === "suspendedGyms" && <SuspendedGymList />}
      {listName === "bannedUsers" && <BannedUserList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
});
