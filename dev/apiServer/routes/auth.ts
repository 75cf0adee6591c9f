import type { VerifySignInCodeData, VerifySignInCodeResponse } from "@/lib/api/generated/types.gen";
import { createToken, SIGN_IN_CODE } from "../fixtures/auth";
import { createErrorResponse, definePublicRoute, defineViewerRoute } from "../route";

export const authRoutes = [
  definePublicRoute("POST /auth/code", () => ({ status: 204 })),

  definePublicRoute<VerifySignInCodeResponse, VerifySignInCodeData["body"]>(
    "POST /auth/verify",
    ({ body }, state) => {
      if (body.code !== SIGN_IN_CODE)
        return createErrorResponse(
          400,
          "wrong_code",
          "That code is wrong. Check it and try again.",
        );
      state.profile.email = body.email;
      return { body: { token: createToken(state.profile.userId), profile: state.profile } };
    },
  ),

  defineViewerRoute("POST /auth/sign-out", () => ({ status: 204 })),
];
