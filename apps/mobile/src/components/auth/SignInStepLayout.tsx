import type { ReactNode } from "react";
import Animated, { FadeIn } from "react-native-reanimated";
import { Footer } from "@/components/ui/Footer";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/theme/metrics";
import { ENTER_DURATION_MS } from "@/theme/motion";

interface SignInStepLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInStepLayout({
  title,
  message,
  footer,
  children,
}: SignInStepLayoutProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <Animated.View
          entering={FadeIn.duration(ENTER_DURATION_MS)}
          style={{ gap: SPACING.xxl, paddingTop: SPACING.lg }}
        >
          <Column gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          {children}
        </Animated.View>
      </ScrollContent>
      <Footer>{footer}</Footer>
    </>
  );
}
