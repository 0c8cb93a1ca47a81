import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { BrandHeader } from "@/components/auth/BrandHeader";
import { CodeStep } from "@/components/auth/CodeStep";
import { DisplayNameStep } from "@/components/auth/DisplayNameStep";
import { EmailStep } from "@/components/auth/EmailStep";
import { Screen } from "@/components/ui/Screen";
import { useAccountGate } from "@/context/account-gate-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import type { SentCode } from "@/hooks/auth/use-sign-in";
import { useHardwareBack } from "@/hooks/ui/use-hardware-back";

export function SignInScreen(): ReactNode {
  return (
    <Screen>
      <BrandHeader />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const { completeSignIn } = useAccountGate();
  const isSignedIn = useIsSignedIn();
  // A signed-in user is sent here only while the display name is missing.
  const [step, setStep] = useState<"email" | "code" | "displayName">(
    isSignedIn ? "displayName" : "email",
  );
  const [sentCode, setSentCode] = useState<SentCode>();
  useHardwareBack(useIsFocused() && step === "code", () => setStep("email"));

  if (step === "displayName" && isSignedIn) return <DisplayNameStep onSaved={completeSignIn} />;
  if (step === "code" && sentCode) {
    return (
      <CodeStep
        sentCode={sentCode}
        onChangeEmail={() => setStep("email")}
        onSignedIn={(user) =>
          user.displayName === null ? setStep("displayName") : completeSignIn()
        }
      />
    );
  }
  return (
    <EmailStep
      previousEmail={sentCode?.email}
      onCodeSent={(nextSentCode) => {
        setSentCode(nextSentCode);
        setStep("code");
      }}
    />
  );
}
