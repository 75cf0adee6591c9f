import Handlebars from "handlebars";

export const paymentPageTranslations = {
  kk: {
    title: "Сынақ төлемі",
    notice: "Бұл — төлем сервисінің имитациясы. Ақша алынбайды.",
    amountDue: "Төлем сомасы",
    cardNumber: "Карта нөмірі",
    cardExpiry: "Жарамдылық мерзімі",
    pay: "Төлеу",
    decline: "Қабылдамау",
    returnToShop: "Дүкенге оралу",
    alreadyPaid: "Бұл тапсырыс төленіп қойған.",
    expired: "Төлеу уақыты өтіп кетті.",
  },
  ru: {
    title: "Тестовая оплата",
    notice: "Это имитация платёжного сервиса. Деньги не списываются.",
    amountDue: "К оплате",
    cardNumber: "Номер карты",
    cardExpiry: "Срок действия",
    pay: "Оплатить",
    decline: "Отклонить",
    returnToShop: "Вернуться в магазин",
    alreadyPaid: "Этот заказ уже оплачен.",
    expired: "Время на оплату истекло.",
  },
  en: {
    title: "Test payment",
    notice: "This is a stand-in for the payment provider. No money is charged.",
    amountDue: "Amount due",
    cardNumber: "Card number",
    cardExpiry: "Expiry date",
    pay: "Pay",
    decline: "Decline",
    returnToShop: "Return to the shop",
    alreadyPaid: "This order is already paid.",
    expired: "The time to pay has run out.",
  },
};

const head = `<!doctype html>
<html lang="{{locale}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{text.title}}</title>
<style>
  :root { color-scheme: light dark; --page: #f7f8fb; --surface: #fff; --border: #e4e7ec;
    --text: #111827; --muted: #5b6577; --tint: #fff3df; --notice: #8a4006; --danger: #c62828; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e1118; --surface: #191e29; --border: #2a3140; --text: #f3f5f9;
      --muted: #a3adbf; --tint: #33260f; --notice: #ffbe5c; --danger: #ff8a80; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 440px; margin: auto; padding: 12px; background: var(--page); color: var(--text);
    font: 15px/1.4 system-ui, sans-serif; }
  body, form, label { display: grid; gap: 12px; }
  aside { padding: 12px 16px; border-radius: 12px; background: var(--tint); color: var(--notice); font-size: 13px; }
  aside b { display: block; font-size: 15px; }
  section { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface);
    overflow-wrap: anywhere; }
  h1 { margin-bottom: 4px; font-size: 32px; line-height: 1.2; }
  small, label { color: var(--muted); font-size: 13px; }
  label { gap: 4px; align-content: end; }
  .card { display: grid; grid-template-columns: 3fr 2fr; gap: 12px; }
  .card label:first-child { grid-column: 1 / -1; }
  input { width: 100%; height: 48px; padding: 0 12px; border: 1px solid var(--border); border-radius: 12px;
    background: var(--page); color: var(--text); font: 17px system-ui, sans-serif; letter-spacing: 0.04em; }
  button { min-height: 52px; border: 0; border-radius: 12px; background: #0b66d0; color: #fff;
    font: 700 16px system-ui, sans-serif; cursor: pointer; }
  button[value="decline"] { border: 1px solid var(--border); background: var(--surface); color: var(--danger); }
  button:active { opacity: 0.8; }
  a { padding: 48px 0; color: var(--muted); text-align: center; }
</style>
<aside><b>{{text.title}}</b>{{text.notice}}</aside>`;

export const renderPaymentPage = Handlebars.compile(`${head}
<section><small>{{text.amountDue}}</small><h1>{{amount}}</h1><p>{{description}}</p></section>
<form method="post">
  {{#if closedMessage}}
    <section role="status">{{closedMessage}}</section>
    <button>{{text.returnToShop}}</button>
  {{else}}
    <section class="card">
      <label>{{text.cardNumber}}<input readonly value="4716 0472 6194 1981"></label>
      <label>{{text.cardExpiry}}<input readonly value="12/30"></label>
      <label>CVV<input readonly value="123"></label>
    </section>
    <button name="outcome" value="success">{{text.pay}}</button>
    <button name="outcome" value="decline">{{text.decline}}</button>
  {{/if}}
</form>`);

// A parent page cannot observe navigation in a cross-origin iframe, so it gets a message instead.
export const renderReturnPage = Handlebars.compile(`${head}
{{#if returnUrl}}
  <a href="{{returnUrl}}">{{text.returnToShop}}</a>
  <script>
    const url = document.querySelector("a").href;
    if (window.parent === window) location.replace(url);
    else window.parent.postMessage({ type: "navigation", url }, "*");
  </script>
{{/if}}`);
