import type { ErrorDefinition } from "../../http/errors.ts";
import type { Translations } from "../../lib/locale.ts";

export const awardErrors = {
  seasonClosed: {
    status: 409,
    code: "season_closed",
    messages: {
      kk: "Маусым аяқталған, оның қорытындысы өзгермейді.",
      ru: "Сезон завершён, его итоги не меняются.",
      en: "This season is closed, and its results can't change.",
    },
  },
  seasonNotStarted: {
    status: 409,
    code: "season_not_started",
    messages: {
      kk: "Маусым әлі басталған жоқ.",
      ru: "Сезон ещё не начался.",
      en: "This season hasn't started yet.",
    },
  },
  noFinalists: {
    status: 409,
    code: "no_finalists",
    messages: {
      kk: "Алдымен жарияланған спектакльдерден финалистерді таңдаңыз.",
      ru: "Сначала выберите финалистов среди опубликованных спектаклей.",
      en: "Choose finalists among the published shows first.",
    },
  },
} satisfies Record<string, ErrorDefinition>;

export const seasonFieldMessages = {
  endBeforeStart: {
    kk: "Маусым басталғаннан кейін аяқталуы керек.",
    ru: "Сезон должен закончиться позже, чем начнётся.",
    en: "The season must end after it starts.",
  },
  endInPast: {
    kk: "Бұл уақыт өтіп кеткен.",
    ru: "Это время уже прошло.",
    en: "This time has already passed.",
  },
  finalistNotPublished: {
    kk: "Тек жарияланған спектакль финалист бола алады.",
    ru: "Финалистом может быть только опубликованный спектакль.",
    en: "Only a published show can be a finalist.",
  },
} satisfies Record<string, Translations>;
