import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, useState } from "react";
import { requestStaffSignInCode, verifyStaffSignInCode } from "../../src/api/generated/sdk.gen.ts";
import type { StaffSession } from "../../src/api/session.ts";
import { Notice } from "../components/Notice.tsx";
import { useRecords } from "../hooks/useRecords.ts";
import { getMessages } from "../messages.ts";

const CODE_LENGTH = 6;

export function SignInPage({
  onSignIn,
}: {
  onSignIn: (session: StaffSession) => void;
}): ReactElement {
  const messages = getMessages().signIn;
  const { queuedCount } = useRecords();
  const [email, setEmail] = useState("");
  const [code, setCode] = useState("");
  const codeRequest = useMutation({
    mutationFn: () => requestStaffSignInCode({ body: { email } }),
  });
  const verification = useMutation({
    mutationFn: () => verifyStaffSignInCode({ body: { email, code } }),
    onSuccess: ({ data }) => onSignIn(data),
  });
  const isCodeSent = codeRequest.isSuccess;
  const step = isCodeSent ? verification : codeRequest;

  function submitStep(event: FormEvent): void {
    event.preventDefault();
    if (!step.isPending) step.mutate();
  }

  function returnToEmailStep(): void {
    setCode("");
    codeRequest.reset();
    verification.reset();
  }

  return (
    <form className="card sign-in" onSubmit={submitStep} noValidate>
      <h1>{messages.title}</h1>
      <p className="secondary">
        {isCodeSent ? messages.codeDescription(email.trim()) : messages.description}
      </p>
      {queuedCount > 0 && <Notice tone="warning">{messages.queueKept(queuedCount)}</Notice>}
      <label htmlFor="credential">{isCodeSent ? messages.code : messages.email}</label>
      {isCodeSent ? (
        <input
          key="code"
          id="credential"
          className="code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChange={(event) => setCode(event.target.value.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        />
      ) : (
        <input
          key="email"
          id="credential"
          type="email"
          autoComplete="email"
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        />
      )}
      {step.isError && <Notice tone="danger">{step.error.message}</Notice>}
      <button
        className="button primary"
        aria-busy={step.isPending}
        disabled={isCodeSent ? code.length < CODE_LENGTH : !email.trim()}
      >
        {isCodeSent ? messages.verify : messages.sendCode}
      </button>
      {isCodeSent && (
        <button type="button" className="link" onClick={returnToEmailStep}>
          {messages.back}
        </button>
      )}
    </form>
  );
}
