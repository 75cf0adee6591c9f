import type { Translations } from "../../../lib/locale.ts";
import { accountDeletion } from "./accountDeletion.ts";
import type { LegalDocument } from "./legalDocument.ts";
import { privacy } from "./privacy.ts";
import { terms } from "./terms.ts";

export const legalDocumentNames = ["privacy", "terms", "account-deletion"] as const;
export type LegalDocumentName = (typeof legalDocumentNames)[number];

export const legalDocuments: Record<LegalDocumentName, Translations<LegalDocument>> = {
  privacy,
  terms,
  "account-deletion": accountDeletion,
};
