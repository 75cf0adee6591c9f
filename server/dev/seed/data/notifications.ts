import type { notifications } from "../../../src/db/schema/notifications.ts";
import { answeredThreadId } from "./supportThreads.ts";

type NotificationData = Pick<
  typeof notifications.$inferSelect,
  "topic" | "title" | "body" | "target"
> & { hoursAgo: number; isRead: boolean };

/** The test viewer's inbox. */
export const notificationData: NotificationData[] = [
  {
    topic: "support_replies",
    title: {
      kk: "Қолдау қызметі жауап берді",
      ru: "Поддержка ответила",
      en: "Support has replied",
    },
    body: {
      kk: "Қойылымның ауыстырылуы туралы сұрағыңызға жауап келді.",
      ru: "Пришёл ответ на ваш вопрос о переносе.",
      en: "There is an answer to your question about the new date.",
    },
    target: { screen: "support_thread", id: answeredThreadId },
    hoursAgo: 19,
    isRead: false,
  },
  {
    topic: null,
    title: {
      kk: "«Шие бағы» басқа күнге ауыстырылды",
      ru: "«Вишнёвый сад» перенесён",
      en: "The Cherry Orchard has a new date",
    },
    body: {
      kk: "Қойылым бір аптаға кейін өтеді. Билеттеріңіз жарамды.",
      ru: "Спектакль пройдёт на неделю позже. Ваши билеты действительны.",
      en: "The performance is a week later. Your tickets stay valid.",
    },
    target: { screen: "show", id: "the-cherry-orchard" },
    hoursAgo: 26,
    isRead: true,
  },
  {
    topic: "post_show_prompts",
    title: {
      kk: "«Шие бағы» ұнады ма?",
      ru: "Как вам «Вишнёвый сад»?",
      en: "How was The Cherry Orchard?",
    },
    body: {
      kk: "Дауысыңыздың салмағы енді ×3. Әсеріңізбен бөлісіңіз.",
      ru: "Теперь ваш голос весит ×3. Поделитесь впечатлением.",
      en: "Your vote now counts ×3. Share your impression.",
    },
    target: { screen: "discussion", id: "the-cherry-orchard" },
    hoursAgo: 52,
    isRead: false,
  },
  {
    topic: "award_results",
    title: {
      kk: "Финалистер белгілі болды",
      ru: "Объявлены финалисты",
      en: "The finalists are announced",
    },
    body: {
      kk: "Көрермен жүлдесіне төрт қойылым таласады.",
      ru: "За Премию зрителей борются четыре спектакля.",
      en: "Four shows are competing for the Audience Award.",
    },
    target: { screen: "award" },
    hoursAgo: 140,
    isRead: true,
  },
  {
    topic: "new_shows",
    title: {
      kk: "Алматыда жаңа қойылым",
      ru: "Новый спектакль в Алматы",
      en: "A new show in Almaty",
    },
    body: {
      kk: "«Түркістанға түнгі пойыз»: билеттер сатылымда.",
      ru: "«Ночной поезд в Туркестан»: билеты уже в продаже.",
      en: "Night Train to Turkistan: tickets are on sale.",
    },
    target: { screen: "show", id: "night-train" },
    hoursAgo: 1050,
    isRead: true,
  },
];
