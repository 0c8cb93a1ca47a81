import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  label?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {label !== undefined && <Text weight="semibold">{label}</Text>}
      {children}
      {error !== undefined && (
        <Row role="alert" gap="xs">
          <Icon name="alert-circle" size={16} color="danger" />
          <Column fill>
            <Text variant="caption" color="danger">
              {error}
            </Text>
          </Column>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}
