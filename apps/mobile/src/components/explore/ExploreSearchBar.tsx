import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FiltersButton } from "@/components/filters/FiltersButton";
import { SearchField } from "@/components/ui/SearchField";
import { Column, Row } from "@/components/ui/Stack";
import { cleanText } from "@/domain/typed-input";
import { useDebouncedValue } from "@/hooks/ui/use-debounced-value";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

/** Holds the typed text itself, so that a keystroke renders the search bar and not the list. */
export function ExploreSearchBar({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = useDebouncedValue(cleanText(text));
  useEffect(() => onSearch(query), [query, onSearch]);

  return (
    <Row gap="sm" style={styles.bar}>
      <Column fill>
        <SearchField placeholder={t("explore.search")} value={text} onChangeText={setText} />
      </Column>
      <FiltersButton query={query} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
});
