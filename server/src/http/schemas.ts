import { z } from "zod";
import { withMessages } from "./validation.ts";

const emailFormatSchema = z.email();

export const idSchema = z.string().regex(/^[\w-]{1,36}$/);
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 time in a response: UTC, or with the venue's offset where the field says so. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(
    (email) => emailFormatSchema.safeParse(email).success,
    withMessages({
      kk: "Пошта мекенжайын тексеріңіз.",
      ru: "Проверьте адрес почты.",
      en: "Check the e-mail address.",
    }),
  );

export const errorSchema = z
  .looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
    seatIds: z.array(z.string()).optional(),
  })
  .meta({ id: "ApiError" });

type LocalizedTextSchema = z.ZodObject<{ kk: z.ZodString; ru: z.ZodString; en: z.ZodString }>;

/** Text in three languages, of which any may be empty. */
export function createLocalizedTextSchema(maxLength: number): LocalizedTextSchema {
  const textSchema = z.string().trim().max(maxLength);
  return z.object({ kk: textSchema, ru: textSchema, en: textSchema });
}

export function createRequiredLocalizedTextSchema(maxLength: number): LocalizedTextSchema {
  return createLocalizedTextSchema(maxLength).refine(
    (text) => Boolean(text.kk || text.ru || text.en),
    withMessages({
      kk: "Кемінде бір тілде толтырыңыз.",
      ru: "Заполните хотя бы на одном языке.",
      en: "Fill in at least one language.",
    }),
  );
}

export const localizedTextSchema = z
  .object({ kk: z.string(), ru: z.string(), en: z.string() })
  .meta({ id: "LocalizedText" });

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
