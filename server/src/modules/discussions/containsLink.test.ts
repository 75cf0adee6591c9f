import { expect, it } from "vitest";
import { containsLink } from "./containsLink.ts";

it.each([
  "https://example.kz/tickets",
  "билеты тут:http://example.kz",
  "www.example.kz",
  "t.me/x",
  "билет.қаз",
  "ПРИМЕР.РФ",
  "Продам (example.kz), недорого",
  "aida@example.kz",
  "What a great.show",
  "example\u200b.kz",
])("finds a link in %j", (text) => {
  expect(containsLink(text)).toBe(true);
});

it.each([
  "т.е.",
  "А.П.Чехов",
  "19.30",
  "Начало 05.03.2027 в 19.30, т.к. зал занят",
  "Керемет!Рақмет.Тағы келеміз",
  "Loved it...so good 🎭",
])("finds no link in %j", (text) => {
  expect(containsLink(text)).toBe(false);
});
