import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { Row } from "./Stack";

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  /** Also the field's label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isEmpty = props.value === "";
  return (
    <Row gap="sm" style={[styles.field, isEmpty && styles.emptyField]}>
      <Icon name="search-outline" color="secondaryText" />
      <Input
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!isEmpty && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="secondaryText"
          label={t("common.clearSearch")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: SIZE.compactButton,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.input,
  },
  emptyField: { paddingEnd: SPACING.lg },
}));
