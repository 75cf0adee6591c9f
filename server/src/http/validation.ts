import type { z } from "zod";
import type { Translations } from "../lib/locale.ts";
import { ValidationError } from "./errors.ts";

const MAX_REPORTED_FIELD_COUNT = 20;

export const fieldMessages = {
  required: { kk: "Бұл өрісті толтырыңыз.", ru: "Заполните это поле.", en: "Fill in this field." },
  invalid: { kk: "Мәні дұрыс емес.", ru: "Недопустимое значение.", en: "This value isn't valid." },
} satisfies Record<string, Translations>;

/** Options for `refine` and `addIssue` that give a check its own message. */
export function withMessages(messages: Translations): { params: { messages: Translations } } {
  return { params: { messages } };
}

function describeIssue(issue: z.core.$ZodIssue): Translations {
  if (issue.code === "custom" && issue.params?.messages) return issue.params.messages;
  if (issue.input === undefined || issue.input === "") return fieldMessages.required;
  if (issue.code === "too_small") {
    const { minimum } = issue;
    return issue.origin === "string"
      ? {
          kk: `Ең аз таңба саны: ${minimum}.`,
          ru: `Минимум символов: ${minimum}.`,
          en: `Use at least ${minimum} characters.`,
        }
      : { kk: `Ең азы: ${minimum}.`, ru: `Минимум: ${minimum}.`, en: `The minimum is ${minimum}.` };
  }
  if (issue.code === "too_big") {
    const { maximum } = issue;
    return issue.origin === "string"
      ? {
          kk: `Ең көп таңба саны: ${maximum}.`,
          ru: `Максимум символов: ${maximum}.`,
          en: `Use at most ${maximum} characters.`,
        }
      : {
          kk: `Ең көбі: ${maximum}.`,
          ru: `Максимум: ${maximum}.`,
          en: `The maximum is ${maximum}.`,
        };
  }
  return fieldMessages.invalid;
}

/** Parses one part of a request. `partName` names the field when the whole part is invalid. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  partName: string,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT);
  // Reversed, so that a field's first issue wins.
  const entries = issues
    .toReversed()
    .map((issue) => [issue.path.join(".") || partName, describeIssue(issue)]);
  throw new ValidationError(Object.fromEntries(entries));
}
