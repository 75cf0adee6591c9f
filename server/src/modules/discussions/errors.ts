import type { ErrorDefinition } from "../../http/errors.ts";

export const discussionErrors = {
  containsLink: {
    status: 400,
    code: "post_contains_link",
    messages: {
      kk: "Талқылауда сілтеме мен пошта мекенжайын жазуға болмайды.",
      ru: "В обсуждениях нельзя оставлять ссылки и адреса почты.",
      en: "Links and e-mail addresses aren't allowed in discussions.",
    },
  },
  containsProfanity: {
    status: 400,
    code: "post_contains_profanity",
    messages: {
      kk: "Талқылауда балағат сөз жазуға болмайды. Мәтінді өзгертіңіз.",
      ru: "В обсуждениях нельзя использовать брань. Измените текст.",
      en: "Offensive words aren't allowed in discussions. Please reword your post.",
    },
  },
  cooldown: {
    status: 429,
    code: "post_cooldown",
    messages: {
      kk: "Пікірді 30 секундта бір рет жазуға болады.",
      ru: "Писать можно раз в 30 секунд.",
      en: "You can post once every 30 seconds.",
    },
  },
  suspended: {
    status: 403,
    code: "posting_suspended",
    messages: {
      kk: "Фестиваль командасы пікір жазу мүмкіндігіңізді тоқтатты. Билеттеріңіз жарамды.",
      ru: "Команда фестиваля приостановила ваши публикации. Ваши билеты действуют.",
      en: "The festival team has suspended your posting. Your tickets aren't affected.",
    },
  },
  idConflict: {
    status: 409,
    code: "post_id_conflict",
    messages: {
      kk: "Пікір жіберілмеді. Мәтінді өзгертіп, қайталап көріңіз.",
      ru: "Сообщение не отправлено. Измените текст и повторите.",
      en: "Your post wasn't sent. Edit it and try again.",
    },
  },
  ownPost: {
    status: 409,
    code: "own_post",
    messages: {
      kk: "Бұл — өз пікіріңіз. Оны жоюға болады.",
      ru: "Это ваше сообщение. Его можно удалить.",
      en: "This is your own post. You can delete it instead.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
