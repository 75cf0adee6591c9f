import type { Placement } from "../plan/arrangeTiers.ts";

// Words of section names in English, Russian, Kazakh, Kyrgyz, German, French and Finnish.
const PLACEMENT_PATTERNS: [Placement, RegExp][] = [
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
  const tokens = text.split(/[^\p{L}\d]+/u).filter(Boolean);
  const match = PLACEMENT_PATTERNS.find(([, pattern]) =>
    tokens.some((token) => pattern.test(token)),
  );
  return {
    placement: match?.[0] ?? "center",
    tierName: tokens.filter((token) => !match?.[1].test(token) && !SIDE_NOUN.test(token)).join(" "),
    level: UPPER_LEVEL_PATTERNS.findLastIndex((pattern) => pattern.test(text)),
    isBox: BOX_PATTERN.test(text),
  };
}
