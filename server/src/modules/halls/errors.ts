import type { ErrorDefinition } from "../../http/errors.ts";

export const hallErrors = {
  /** Details: `seats` (the first few, each with section, row and label) and `seatCount`. */
  seatsTaken: {
    status: 409,
    code: "hall_seats_taken",
    messages: {
      kk: "Сатылған немесе брондалған орынды жоюға, атын өзгертуге не жылжытуға болмайды.",
      ru: "Проданные и забронированные места нельзя удалить, переименовать или передвинуть.",
      en: "Sold and held seats can't be removed, renamed or moved.",
    },
  },
  /** Details: `zones`. */
  zonesNotPriced: {
    status: 409,
    code: "hall_zones_not_priced",
    messages: {
      kk: "Осы залдағы алдағы көрсетілімде бұл аймақтардың бағасы жоқ. Бағасын көрсетіңіз.",
      ru: "В предстоящем показе в этом зале нет цены для этих зон. Укажите цену.",
      en: "An upcoming performance in this hall has no price for these zones. Enter their prices.",
    },
  },
  inUse: {
    status: 409,
    code: "hall_in_use",
    messages: {
      kk: "Бұл залда көрсетілімдер бар, сондықтан оны жоюға болмайды.",
      ru: "В этом зале есть показы, поэтому удалить его нельзя.",
      en: "This hall has performances, so it can't be deleted.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
