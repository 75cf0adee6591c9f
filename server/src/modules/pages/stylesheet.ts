export const stylesheet = `
:root {
  color-scheme: light dark;
  --background: #F7F8FB; --gradient: #FFE3B3; --surface: #FFFFFF; --muted: #EEF0F5; --border: #E4E7EC;
  --text: #111827; --secondary: #5B6577; --link: #0B66D0; --price: #B45309; --tint: #FFF3DF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0E1118; --gradient: #33260F; --surface: #191E29; --muted: #242B39; --border: #2A3140;
    --text: #F3F5F9; --secondary: #A3ADBF; --link: #6DB0FF; --price: #FFBE5C; --tint: #33260F;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; max-width: 720px; min-height: 100dvh; margin: 0 auto; padding: 0 12px;
  background: linear-gradient(var(--gradient), transparent 320px) no-repeat var(--background);
  color: var(--text); font: 1rem/1.5 "Onest Variable", system-ui, sans-serif; overflow-wrap: anywhere;
}
a { color: var(--link); }
a:active { opacity: 0.7; }
/* The longest Russian title word fits at 320 px, and at 390 px with 200% text. */
h1 { font-size: clamp(1rem, 8vw, 1.75rem); font-weight: 800; line-height: 1.2; }
h2 { font-size: clamp(1rem, 6vw, 1.125rem); font-weight: 700; line-height: 1.3; }
main, .stack { display: flex; flex-direction: column; gap: 12px; min-width: 0; }
main { flex: 1; }
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; padding: 12px 0; }
footer { padding: 20px 4px 28px; color: var(--secondary); font-size: 0.875rem; }
footer nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
footer a { display: flex; align-items: center; min-height: 44px; padding-block: 8px; text-decoration: none; }
.brand { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; font-weight: 800; }
.brand svg { width: 40px; height: 40px; border-radius: 12px; }
.languages { display: flex; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); }
.languages a {
  display: grid; place-items: center; min-width: 3rem; min-height: 44px; border-radius: 22px;
  color: var(--secondary); font-size: 0.8125rem; font-weight: 700; text-decoration: none;
}
.languages [aria-current] { background: var(--tint); box-shadow: inset 0 0 0 1px #F59E0B; color: var(--price); }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.secondary { color: var(--secondary); }
.caption { color: var(--secondary); font-size: 0.875rem; }
.multiline { white-space: pre-line; }
.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px 20px; border-radius: 14px;
  background: #0B66D0; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;
}
.stores { display: flex; flex-wrap: wrap; gap: 8px; }
.stores .button { flex: 1 1 120px; min-height: 44px; padding: 8px; border: 1px solid var(--border); background: none; color: var(--link); }
.actions { align-self: stretch; }
.poster { display: block; width: 100%; aspect-ratio: 16 / 10; border-radius: 20px; background: var(--muted); object-fit: cover; }
.show-title { font-family: "Lora Variable", "Times New Roman", serif; font-weight: 700; }
.chips { display: flex; flex-wrap: wrap; gap: 6px; padding: 0; list-style: none; }
.chips li { padding: 4px 10px; border-radius: 16px; background: var(--muted); color: var(--secondary); font-size: 0.8125rem; font-weight: 600; }
.dates { padding: 0; list-style: none; }
.dates li { display: flex; align-items: center; gap: 12px; padding: 12px 0; border-top: 1px solid var(--border); }
.dates li:last-child { padding-bottom: 0; }
.dates time {
  flex: none; min-width: 3.5rem; padding: 8px 4px; border-radius: 12px; background: var(--tint);
  color: var(--price); font-size: 0.75rem; font-weight: 700; line-height: 1.2; text-align: center; text-transform: uppercase;
}
.dates time b { display: block; font-size: 1.375rem; font-weight: 800; }
.city { display: flex; flex-wrap: wrap; column-gap: 8px; }
.price { color: var(--price); font-size: 0.875rem; font-weight: 700; }
.heading { padding: 12px 4px 8px; }
.prose ul, .prose ol { display: grid; gap: 8px; padding-left: 1.4em; }
.prose ::marker { color: var(--price); font-weight: 700; }
.notice { align-items: center; width: 100%; max-width: 400px; margin: auto; padding: 32px 8px; text-align: center; }
.notice h1 { font-size: clamp(1rem, 8vw, 1.5rem); text-wrap: balance; }
.notice .actions { margin-top: 12px; }
.notice svg {
  width: 96px; height: 96px; margin-bottom: 8px; padding: 26px; border-radius: 50%;
  background: linear-gradient(135deg, #FFD58A, #F59E0B);
  fill: none; stroke: #4A2505; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}
@media (min-width: 640px) {
  .card { padding: 24px; }
}
`;
