import { z } from "zod";
import { fieldMessages, withMessages } from "./validation.ts";

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Text that a person writes. Its length is counted in code points after trimming. */
export function createMessageTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => VISIBLE_CHARACTER.test(text), withMessages(fieldMessages.required))
    .refine(
      (text) => [...text].length <= maxLength,
      withMessages({
        kk: `Ең көп таңба саны: ${maxLength}.`,
        ru: `Максимум символов: ${maxLength}.`,
        en: `Use at most ${maxLength} characters.`,
      }),
    )
    .meta({ description: `1 to ${maxLength} code points after trimming.` });
}
