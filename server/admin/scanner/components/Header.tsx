import type { ReactElement } from "react";
import iconUrl from "../../src/assets/icon.svg";
import { type AdminLocale, adminLocales } from "../../src/lib/locale.ts";
import { getMessages } from "../messages.ts";

type Props = { locale: AdminLocale; onLocaleChange: (locale: AdminLocale) => void };

export function Header({ locale, onLocaleChange }: Props): ReactElement {
  const messages = getMessages();
  return (
    <header className="row">
      <img className="thumbnail" src={iconUrl} alt="" />
      <div className="grow">
        <p className="show-title">Sahna</p>
        <p className="caption">{messages.title}</p>
      </div>
      <div className="segmented" role="group" aria-label={messages.language}>
        {adminLocales.map((option) => (
          <button
            key={option}
            aria-pressed={option === locale}
            onClick={() => onLocaleChange(option)}
          >
            {option.toUpperCase()}
          </button>
        ))}
      </div>
    </header>
  );
}
