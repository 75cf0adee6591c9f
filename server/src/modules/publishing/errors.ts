import { getErrorCode } from "../../db/errors.ts";
import { ApiError, type ErrorDefinition } from "../../http/errors.ts";
import type { Translations } from "../../lib/locale.ts";

function defineConflict(code: string, messages: Translations): ErrorDefinition {
  return { status: 409, code, messages };
}

export const publishingErrors = {
  cityInUse: defineConflict("city_in_use", {
    kk: "Бұл қалада көрсетілімдер немесе көрермен дауыстары бар, оны жоюға болмайды.",
    ru: "В этом городе есть показы или голоса зрителей, поэтому удалить его нельзя.",
    en: "This city has performances or viewers' votes, so it can't be deleted.",
  }),
  timeZoneLocked: defineConflict("time_zone_locked", {
    kk: "Бұл қалада билеттер сатылған: сағат белдеуін ауыстыру олардағы уақытты өзгертеді.",
    ru: "В этом городе уже проданы билеты: смена часового пояса изменила бы время в них.",
    en: "Tickets are already sold in this city, and another time zone would change their time.",
  }),
  showInUse: defineConflict("show_in_use", {
    kk: "Көрсетілімі, дауысы және талқылауы жоқ жобаны ғана жоюға болады.",
    ru: "Удалить можно только черновик без показов, голосов и обсуждения.",
    en: "Only a draft with no performances, votes or discussion can be deleted.",
  }),
  showHasTickets: defineConflict("show_has_tickets", {
    kk: "Көрермендерде бұл спектакльге жарамды билеттер бар. Алдымен көрсетілімдерді болдырмай, ақшаны қайтарыңыз.",
    ru: "У зрителей есть действующие билеты на этот спектакль. Сначала отмените показы и верните деньги.",
    en: "Viewers hold valid tickets for this show. Cancel its performances and refund them first.",
  }),
  performanceLocked: defineConflict("performance_locked", {
    kk: "Билеттер сатылған не брондалған: спектакльді, қаланы, залды өзгертуге болмайды, ал уақыт ауыстыру арқылы өзгереді.",
    ru: "Билеты уже проданы или забронированы: спектакль, город и зал изменить нельзя, а время меняется переносом.",
    en: "Tickets are already sold or held: the show, city and hall can't change, and a new time needs a reschedule.",
  }),
  performanceInUse: defineConflict("performance_in_use", {
    kk: "Бұл көрсетілімге тапсырыстар не броньдар бар. Оны жоюға болмайды, тек болдырмауға болады.",
    ru: "На этот показ есть заказы или брони. Удалить его нельзя, но можно отменить.",
    en: "This performance has orders or held seats. It can be cancelled, but not deleted.",
  }),
  performanceCancelled: defineConflict("performance_cancelled", {
    kk: "Бұл көрсетілім болмайды.",
    ru: "Этот показ уже отменён.",
    en: "This performance is already cancelled.",
  }),
  performanceOver: defineConflict("performance_over", {
    kk: "Бұл көрсетілім өтіп кеткен, оны ауыстыруға болмайды. Жаңа күнге көшірмесін жасаңыз.",
    ru: "Этот показ уже прошёл, перенести его нельзя. Дублируйте его на новую дату.",
    en: "This performance is over and can't be rescheduled. Duplicate it to a new date instead.",
  }),
  showNotPublished: defineConflict("show_not_published", {
    kk: "Бұл көрсетілімге билеттер сатылған. Оны ауыстыру үшін алдымен қойылымды жариялаңыз.",
    ru: "На этот показ проданы билеты. Чтобы перенести его, сначала опубликуйте спектакль.",
    en: "This performance has tickets. Publish its show before rescheduling it.",
  }),
  performanceNotCancelled: defineConflict("performance_not_cancelled", {
    kk: "Барлық тапсырысты тек болмайтын көрсетілім үшін қайтаруға болады.",
    ru: "Вернуть деньги за все заказы можно только после отмены показа.",
    en: "Cancel the performance before refunding all its orders.",
  }),
};

export const publishingFieldMessages = {
  notFound: {
    kk: "Бұл жазба жойылған. Басқасын таңдаңыз.",
    ru: "Эта запись удалена. Выберите другую.",
    en: "This record no longer exists. Choose another.",
  },
  startInPast: {
    kk: "Алаң уақыты бойынша бұл сәт өтіп кеткен.",
    ru: "По времени площадки этот момент уже прошёл.",
    en: "This time has already passed at the venue.",
  },
  startUnchanged: {
    kk: "Көрсетілім осы уақытқа қойылған.",
    ru: "Показ уже назначен на это время.",
    en: "The performance already starts at this time.",
  },
  hallOccupied: {
    kk: "Бұл залда осы уақытта басқа көрсетілім бар.",
    ru: "В этом зале на это время уже назначен показ.",
    en: "This hall already has a performance at this time.",
  },
  salesOpenAfterStart: {
    kk: "Сатылым көрсетілім басталғанға дейін ашылуы керек.",
    ru: "Продажи должны открыться до начала показа.",
    en: "Sales must open before the performance starts.",
  },
} satisfies Record<string, Translations>;

export function describeMissingPrices(zones: string[]): Translations {
  const zoneList = zones.join(", ");
  return {
    kk: `Мына аймақтардың бағасын бүтін теңгемен көрсетіңіз: ${zoneList}.`,
    ru: `Укажите цену в целых тенге для зон: ${zoneList}.`,
    en: `Enter a price in whole tenge for: ${zoneList}.`,
  };
}

/** Returns a `catch` handler that reports a delete refused by a foreign key as `definition`. */
export function rethrowIfReferenced(definition: ErrorDefinition): (error: unknown) => never {
  return (error) => {
    throw getErrorCode(error)?.startsWith("ER_ROW_IS_REFERENCED")
      ? new ApiError(definition)
      : error;
  };
}
