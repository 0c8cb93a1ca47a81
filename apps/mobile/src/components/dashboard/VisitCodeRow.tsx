import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

export function VisitCodeRow({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="qr-code" />}
      title={t("dashboard.visitCode.title")}
      subtitle={t("dashboard.visitCode.hint")}
      trailing={
        <Button
          size="small"
          label={t("dashboard.visitCode.print")}
          accessibilityLabel={t("dashboard.visitCode.printPoster")}
          onPress={() => navigation.navigate("VisitCode", { gymId })}
        />
      }
    />
  );
}
