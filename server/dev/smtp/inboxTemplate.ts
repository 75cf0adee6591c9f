import Handlebars from "handlebars";

export const renderInboxPage = Handlebars.compile(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sahna test inbox</title>
<style>
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; grid-template: auto 1fr / 340px 1fr; height: 100dvh; background: #f7f8fb;
    color: #111827; font: 15px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
  body > header { display: flex; grid-column: 1 / -1; align-items: center; justify-content: space-between;
    padding: 4px 16px; background: #ffe3b3; }
  h1, h2 { font-size: 18px; }
  a { color: #0b66d0; }
  body > header a { padding: 12px 0; color: #111827; }
  small { display: block; color: #5b6577; font-size: 13px; }
  nav { overflow-y: auto; border-right: 1px solid #e4e7ec; background: #fff; }
  nav a { display: block; padding: 12px 16px; border-bottom: 1px solid #e4e7ec; color: inherit; text-decoration: none; }
  nav a:hover, nav a[aria-current] { background: #fff3df; }
  nav p, main header { padding: 16px; }
  main { display: flex; flex-direction: column; min-width: 0; }
  main header { border-bottom: 1px solid #e4e7ec; background: #fff; }
  main header a { margin-right: 12px; font-size: 13px; }
  iframe { flex: 1; border: 0; }
  @media (max-width: 720px) { body { grid-template: auto 28dvh 1fr / 1fr; } }
</style>
<header><h1>Sahna test inbox</h1><a href="/">Refresh</a></header>
<nav aria-label="Messages">
  {{#each messages}}
    <a href="/?id={{id}}" {{#if isSelected}}aria-current="true"{{/if}}>
      <b>{{subject}}</b><small>{{to}} · {{time}}</small>
    </a>
  {{else}}
    <p>No e-mail yet. Sign in or buy a ticket, then refresh.</p>
  {{/each}}
</nav>
{{#with selectedMessage}}
  <main>
    <header>
      <h2>{{subject}}</h2><small>To {{to}}</small>
      <a href="/messages/{{id}}/text">Plain text</a>
      {{#each attachments}}<a href="/messages/{{../id}}/attachments/{{@index}}">{{filename}}</a>{{/each}}
    </header>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="{{html}}<base target=_blank>"></iframe>
  </main>
{{/with}}`);
