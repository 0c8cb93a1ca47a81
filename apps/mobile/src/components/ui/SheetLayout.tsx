import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewProps } from "react-native";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";
import { Footer } from "./Footer";
import { IconButton } from "./IconButton";
import { ScrollContent } from "./ScrollContent";
import { useSheetState } from "./sheet-context";
import { SheetScrollView } from "./SheetScrollView";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface SheetLayoutProps {
  title: string;
  /** A small button before Close. */
  headerAction?: ReactNode;
  /** Stays under the title while the content scrolls, such as a search field. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Makes every way of closing the sheet ask first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** The title, scrolling content and footer inside a `Sheet`. */
export function SheetLayout({
  title,
  headerAction,
  toolbar,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { isFullHeight, requestClose, setHasUnsavedChanges } = useSheetState();

  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [hasUnsavedChanges, setHasUnsavedChanges],
  );

  const dialogProps: ViewProps = {
    role: "dialog",
    "aria-label": title,
    "aria-modal": true,
    onAccessibilityEscape: requestClose,
  };
  const header = (
    <Column gap="sm" style={styles.header}>
      <Row style={styles.titleRow}>
        <Column fill>
          <Text role="heading" variant="section" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {headerAction}
        <IconButton variant="plain" icon="close" label={t("common.close")} onPress={requestClose} />
      </Row>
      {toolbar}
    </Column>
  );

  if (isFullHeight) {
    return (
      <Column fill {...dialogProps}>
        {header}
        <ScrollContent gap="lg">{children}</ScrollContent>
        {footer && <Footer background="surface">{footer}</Footer>}
      </Column>
    );
  }
  return (
    <SheetScrollView>
      <Column {...dialogProps}>
        {header}
        <Column gap="lg" style={styles.content}>
          {children}
          {footer && <Column gap="sm">{footer}</Column>}
        </Column>
      </Column>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
  titleRow: { marginEnd: -SPACING.md },
  content: { paddingHorizontal: PAGE_MARGIN },
});
