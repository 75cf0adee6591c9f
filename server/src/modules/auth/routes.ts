import { z } from "zod";
import { runTransaction } from "../../db/transaction.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { ApiError } from "../../http/errors.ts";
import { findOrCreateProfile, getProfile, updateProfile } from "../profiles/profiles.ts";
import { profileSchema } from "../profiles/schemas.ts";
import { authErrors } from "./errors.ts";
import { codeRequestSchema, codeVerificationSchema } from "./schemas.ts";
import { createViewerSession, deleteViewerSession } from "./sessions.ts";
import { renderSignInCodeEmail } from "./signInCodeEmail.ts";
import { cancelSignInCode, consumeSignInCode, issueSignInCode } from "./signInCodes.ts";

export const authRoutes = [
  defineRoute({
    operationId: "requestSignInCode",
    summary: "E-mail a six-digit sign-in code",
    method: "post",
    path: "/auth/code",
    access: "public",
    body: codeRequestSchema,
    response: { status: 204 },
    async handle({ context, body: { email }, locale, ip }) {
      const address = { audience: "viewer", email } as const;
      const code = await issueSignInCode(context, address, ip);
      try {
        // Sent directly: the outbox would store the code.
        await context.mailer.sendEmail(renderSignInCodeEmail({ email, code, locale }));
      } catch (error) {
        context.logger.error({ error }, "Sign-in code not sent");
        await cancelSignInCode(context, address);
        throw new ApiError(authErrors.emailUnavailable);
      }
    },
  }),
  defineRoute({
    operationId: "verifySignInCode",
    summary: "Exchange a code for a token, creating the account if it is new",
    method: "post",
    path: "/auth/verify",
    access: "public",
    body: codeVerificationSchema,
    response: { status: 200, schema: z.object({ token: z.string(), profile: profileSchema }) },
    async handle({ context, body: { email, code }, locale }) {
      await consumeSignInCode(context, { audience: "viewer", email }, code);
      const userId = await runTransaction(context.db, async (tx) => {
        const profile = await findOrCreateProfile(tx, { email, locale, now: context.clock.now() });
        await updateProfile(tx, profile.userId, { locale });
        return profile.userId;
      });
      return {
        token: await createViewerSession(context, userId),
        profile: await getProfile(context.db, userId),
      };
    },
  }),
  defineRoute({
    operationId: "signOut",
    summary: "End the caller's session",
    method: "post",
    path: "/auth/sign-out",
    access: "viewer",
    response: { status: 204 },
    handle: ({ context, viewer }) => deleteViewerSession(context.db, viewer.sessionId),
  }),
];
