import { expect, it } from "vitest";
import { containsProfanity } from "./containsProfanity.ts";

it.each([
  ["Kazakh", "Режиссер қотақбас"],
  ["Russian", "Полная хуйня, а не спектакль"],
  ["Russian with a prefix and ё", "Режиссёр — уёбок"],
  ["English", "What a fucking mess"],
  ["upper case", "ПИЗДЕЦ!"],
  ["repeated letters", "fuuuuck"],
  ["Latin homoglyphs", "xyйня"],
  ["full-width letters", "ｓｈｉｔ"],
  ["a word split by a zero-width space", "бл\u200bядь"],
])("finds profanity in %s", (_name, text) => {
  expect(containsProfanity(text)).toBe(true);
});

it.each([
  "«Идиот» Достоевского, «Дон Хуан» и «Бесприданница»",
  "Колебался, но за три рубля себе купил: не психуйте и не оскорбляйте актёров",
  "Мандарины, хлеба, учеба, застрахуйте, бляха, сукно, Ебург",
  "Ебедейсіз кейіпкер ебін тапты, себебі ерінін жалап тұрды",
  "Edmund the bastard, Dickens in Scunthorpe, shiitake from Niger",
  "🎭 19.30",
])("finds no profanity in %j", (text) => {
  expect(containsProfanity(text)).toBe(false);
});
