import Handlebars from "handlebars";
import type { Config } from "../../../config.ts";
import type { Locale, Translations } from "../../../lib/locale.ts";
import type { Page } from "../layout.ts";
import { getOrganiser } from "../organiser.ts";
import { type LegalDocumentName, legalDocuments } from "./legalDocuments.ts";

const labels: Translations<Record<"organiser" | "bin", string>> = {
  kk: { organiser: "Ұйымдастырушы және байланыс", bin: "БСН" },
  ru: { organiser: "Организатор и контакты", bin: "БИН" },
  en: { organiser: "Organiser and contact", bin: "BIN" },
};

const renderDocument = Handlebars.compile(`
<div class="stack heading">
  <h1>{{title}}</h1>
  <p class="secondary">{{summary}}</p>
</div>
{{#each sections}}
<section class="card stack prose" id="{{id}}">
  <h2>{{heading}}</h2>
  {{#each paragraphs}}<p>{{this}}</p>{{/each}}
  {{#if items}}<ul>{{#each items}}<li>{{this}}</li>{{/each}}</ul>{{/if}}
  {{#if steps}}<ol>{{#each steps}}<li>{{this}}</li>{{/each}}</ol>{{/if}}
</section>
{{/each}}
<section class="card stack" id="contact">
  <h2>{{labels.organiser}}</h2>
  <div>
    <p><b>{{organiser.name}}</b></p>
    {{#if organiser.bin}}<p>{{labels.bin}} {{organiser.bin}}</p>{{/if}}
    {{#if organiser.address}}<p>{{organiser.address}}</p>{{/if}}
  </div>
  <a href="mailto:{{organiser.email}}">{{organiser.email}}</a>
</section>`);

export function createLegalPage(name: LegalDocumentName, locale: Locale, config: Config): Page {
  const document = legalDocuments[name][locale];
  return {
    title: document.title,
    description: document.summary,
    canonicalUrl: `${config.PUBLIC_URL}/legal/${name}`,
    contentHtml: renderDocument({
      ...document,
      labels: labels[locale],
      organiser: getOrganiser(config),
    }),
  };
}
