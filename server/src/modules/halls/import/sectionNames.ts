import type { Placement } from "../plan/arrangeTiers.ts";

// Words of section names in English, Russian, Kazakh, Kyrgyz, German, French and Finnish.
const PLACEMENT_WORDS: [Placement, RegExp][] = [
  ["left", /^(left|лев\p{L}*|слева|сол|links|linker?|gauche|vasen)$/u],
  ["right", /^(right|прав\p{L}*|справа|оң|rechts|rechter?|droite?|oikea)$/u],
  ["center", /^(cent(er|re|ral)|middle|центр\p{L}*|середина|орта\p{L}*|орто|mitte|keski)$/u],
];
const SIDE_NOUN = /^(side|сторона|часть|крыло|жақ|жағы|қанат|seite)$/u;
const BOX_PATTERN = /(?<!\p{L})(box|loge|лож[аи]|бенуар|aitio)/u;
/** Ordered from the stage. Any other section is on the ground level. */
const UPPER_LEVEL_PATTERNS = [
  /amphi|амфи/,
  /circle|mezzanine|бельэтаж/,
  /balcon|balkon|балкон|ярус|parveke/,
  /galler|галер|галёр/,
];

export type SectionHints = {
  placement: Placement;
  /** The name without its placement: the same for the left and right parts of a tier. */
  tierName: string;
  level: number;
  isBox: boolean;
};

export function parseSectionName(name: string): SectionHints {
  const text = name.toLowerCase();
  const words = text.split(/[^\p{L}\d]+/u).filter(Boolean);
  const match = PLACEMENT_WORDS.find(([, pattern]) => words.some((word) => pattern.test(word)));
  return {
    placement: match?.[0] ?? "center",
    tierName: words.filter((word) => !match?.[1].test(word) && !SIDE_NOUN.test(word)).join(" "),
    level: UPPER_LEVEL_PATTERNS.findLastIndex((pattern) => pattern.test(text)),
    isBox: BOX_PATTERN.test(text),
  };
}
