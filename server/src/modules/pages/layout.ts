import Handlebars from "handlebars";
import type { Config } from "../../config.ts";
import { type Locale, locales, type Translations } from "../../lib/locale.ts";
import { fontFamilies } from "./fontRoutes.ts";
import { legalDocumentNames, legalDocuments } from "./legal/legalDocuments.ts";
import { LOGO_SVG } from "./logo.ts";
import { stylesheet } from "./stylesheet.ts";

export type Page = {
  title: string;
  description: string;
  /** The output of a Handlebars template. It is the only value that the layout does not escape. */
  contentHtml: string;
  /** Unset for a page that search engines should not index. */
  canonicalUrl?: string;
  imageUrl?: string;
};

const languageLabels: Translations<{ code: string; name: string; switcher: string }> = {
  kk: { code: "ҚАЗ", name: "Қазақша", switcher: "Тіл" },
  ru: { code: "РУС", name: "Русский", switcher: "Язык" },
  en: { code: "ENG", name: "English", switcher: "Language" },
};
const openGraphLocales: Translations = { kk: "kk_KZ", ru: "ru_RU", en: "en_GB" };

const renderLayout = Handlebars.compile(`<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} · Sahna</title>
  <meta name="description" content="{{description}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Sahna">
  <meta property="og:locale" content="{{openGraphLocale}}">
  <meta property="og:title" content="{{title}}">
  <meta property="og:description" content="{{description}}">
  {{#if canonicalUrl}}
  <meta property="og:url" content="{{canonicalUrl}}">
  <link rel="canonical" href="{{canonicalUrl}}">
  {{else}}
  <meta name="robots" content="noindex">
  {{/if}}
  {{#if imageUrl}}
  <meta property="og:image" content="{{imageUrl}}">
  <meta name="twitter:card" content="summary_large_image">
  {{/if}}
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
  {{#each fontFamilies}}<link rel="stylesheet" href="/fonts/{{this}}/index.css">{{/each}}
  <style>${stylesheet}</style>
</head>
<body>
  <header>
    <div class="brand">${LOGO_SVG}Sahna</div>
    <nav class="languages" aria-label="{{switcherLabel}}">
      {{#each languages}}
      <a href="?lang={{locale}}" lang="{{locale}}" title="{{name}}"{{#if isCurrent}} aria-current="true"{{/if}}>{{code}}</a>
      {{/each}}
    </nav>
  </header>
  <main>{{{contentHtml}}}</main>
  <footer>
    <nav>{{#each legalLinks}}<a href="/legal/{{name}}?lang={{../locale}}">{{title}}</a>{{/each}}</nav>
    <p>© {{organiserName}}</p>
  </footer>
</body>
</html>`);

export function renderPage(page: Page, locale: Locale, config: Config): string {
  return renderLayout({
    ...page,
    locale,
    fontFamilies,
    openGraphLocale: openGraphLocales[locale],
    organiserName: config.ORGANISER_NAME,
    switcherLabel: languageLabels[locale].switcher,
    languages: locales.map((language) => ({
      ...languageLabels[language],
      locale: language,
      isCurrent: language === locale,
    })),
    legalLinks: legalDocumentNames.map((name) => ({
      name,
      title: legalDocuments[name][locale].title,
    })),
  });
}
