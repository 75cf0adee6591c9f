import Handlebars from "handlebars";
import type { Config } from "../../config.ts";
import type { Locale, Translations } from "../../lib/locale.ts";

// A browser keeps a universal link to the page's own host, so the button uses the app's scheme.
const APP_SCHEME = "sahna";

const texts: Translations<Record<"open" | "install", string>> = {
  kk: { open: "Қосымшада ашу", install: "Sahna әлі орнатылмаған ба?" },
  ru: { open: "Открыть в приложении", install: "Ещё нет приложения Sahna?" },
  en: { open: "Open in the app", install: "Don't have Sahna yet?" },
};

const renderLinks = Handlebars.compile(`
<div class="stack actions">
  <a class="button" href="{{appUrl}}">{{open}}</a>
  {{#if stores}}
  <p class="caption">{{install}}</p>
  <div class="stores">{{#each stores}}<a class="button" href="{{url}}">{{name}}</a>{{/each}}</div>
  {{/if}}
</div>`);

/** A button that opens `appPath` in the app, and links to the stores that are configured. */
export function renderAppLinks(
  appPath: string,
  locale: Locale,
  config: Config,
): Handlebars.SafeString {
  const stores = [
    { name: "App Store", url: config.APP_STORE_URL },
    { name: "Google Play", url: config.GOOGLE_PLAY_URL },
  ].filter((store) => store.url);
  const appUrl = `${APP_SCHEME}://${appPath}`;
  return new Handlebars.SafeString(renderLinks({ ...texts[locale], appUrl, stores }));
}
