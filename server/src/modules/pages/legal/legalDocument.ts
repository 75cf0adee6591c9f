export type LegalSection = {
  /** The fragment that links to the section. The same in every language. */
  id: string;
  heading: string;
  paragraphs?: string[];
  items?: string[];
  steps?: string[];
};

export type LegalDocument = { title: string; summary: string; sections: LegalSection[] };
