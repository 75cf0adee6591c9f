import { z } from "zod";
import { emailSchema } from "../../http/schemas.ts";
import { withMessages } from "../../http/validation.ts";
import { authErrors } from "./errors.ts";

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  // People paste codes as "482 915".
  code: z
    .string()
    .max(32)
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .refine((code) => /^\d{6}$/.test(code), withMessages(authErrors.wrongCode.messages)),
});
