import type { ReactNode } from "react";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** A short remark at the end of the title's row. */
  detail?: string;
  /** `quiet` titles a group of settings rows. */
  variant?: "prominent" | "quiet";
  children?: ReactNode;
}

export function Section({
  title,
  detail,
  variant = "prominent",
  children,
}: SectionProps): ReactNode {
  const isQuiet = variant === "quiet";
  return (
    <Column gap={isQuiet ? "sm" : "md"}>
      <Row gap="md">
        <Column fill>
          <Text
            role="heading"
            variant={isQuiet ? "body" : "section"}
            weight={isQuiet ? "semibold" : "bold"}
            color={isQuiet ? "secondaryText" : "text"}
          >
            {title}
          </Text>
        </Column>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}
