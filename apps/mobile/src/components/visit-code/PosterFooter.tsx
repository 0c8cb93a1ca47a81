import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Printer } from "@/adapters/printer";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { Row } from "@/components/ui/Stack";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { buildPosterHtml } from "./poster-html";

export function PosterFooter({
  gymName,
  payload,
}: {
  gymName: string;
  payload: string;
}): ReactNode {
  const { t } = useTranslation();
  const { printer } = useDependencies();
  const { showError } = useToasts();
  // Neither platform says whether a page was printed, so there is no success message.
  const { mutate: outputPoster, isPending } = useMutation({
    mutationFn: async (output: keyof Printer) =>
      printer[output](await buildPosterHtml(gymName, payload)),
    onError: showError,
  });

  return (
    <Footer>
      <Row gap="sm" wrap>
        <Button
          icon="print-outline"
          label={t("dashboard.visitCode.print")}
          isDisabled={isPending}
          onPress={() => outputPoster("printHtml")}
          style={styles.mainButton}
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t("dashboard.visitCode.sharePdf")}
          isDisabled={isPending}
          onPress={() => outputPoster("shareHtmlAsPdf")}
          style={styles.secondaryButton}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 4 }, secondaryButton: { flexGrow: 1 } });
