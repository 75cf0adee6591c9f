import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { StackPageProps } from "@/app/navigation";
import OfflineBanner from "@/components/OfflineBanner";
import Screen from "@/components/Screen";
import { spacing } from "@/constants/layout";
import CodeStep from "./components/CodeStep";
import EmailStep from "./components/EmailStep";

export default function SignInPage({ navigation }: StackPageProps<"SignIn">): ReactElement {
  const [email, setEmail] = useState("");
  const [step, setStep] = useState<"email" | "code">("email");

  function showCodeStep(sentToEmail: string): void {
    setEmail(sentToEmail);
    setStep("code");
  }

  function returnToCaller(): void {
    // The viewer may have gone back while the code was being verified.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen contentStyle={styles.content}>
      <OfflineBanner />
      {step === "email" ? (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      ) : (
        <CodeStep
          email={email}
          onChangeEmail={() => setStep("email")}
          onSignedIn={returnToCaller}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: spacing.lg },
});
