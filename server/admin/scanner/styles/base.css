/* The colour and font variables come from applyTheme. */

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: linear-gradient(var(--gradientStart), var(--background) 260px) no-repeat
    var(--background);
  color: var(--text);
  font: 0.9375rem/1.4 var(--bodyFont);
  overflow-wrap: anywhere;
  /* A pull to refresh would turn the camera off. */
  overscroll-behavior-y: none;
}
main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 480px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: max(12px, env(safe-area-inset-top)) 12px max(12px, env(safe-area-inset-bottom));
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.25;
}
ul {
  padding: 0;
  list-style: none;
}
svg {
  flex: none;
}
label {
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
}
.secondary,
.caption {
  color: var(--secondaryText);
}
.caption {
  font-size: 0.8125rem;
  font-weight: 400;
}
.show-title {
  font: 700 1.1875rem/1.25 var(--showTitleFont);
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.tinted {
  background: var(--mutedSurface);
  color: var(--secondaryText);
}
.tinted[data-tone="success"] {
  background: var(--successTint);
  color: var(--success);
}
.tinted[data-tone="warning"] {
  background: var(--brandTint);
  color: var(--price);
}
.tinted[data-tone="danger"] {
  background: var(--dangerTint);
  color: var(--danger);
}
.notice {
  padding: 10px 12px;
  border-radius: 12px;
  font-weight: 500;
}
.skeleton {
  height: 320px;
  border-radius: 16px;
  background: var(--mutedSurface);
}

input:not([type="radio"]) {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--inputBorder);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  /* Safari zooms the page in on a field with smaller text. */
  font: 400 1rem var(--bodyFont);
}
input.code {
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
input::placeholder {
  color: var(--secondaryText);
  font-weight: 400;
}

button,
.link {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active,
.link:active,
.option:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
.link {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
.button {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--link);
}
.button.primary {
  border: 0;
  background: var(--action);
  color: var(--onAction);
}
.button[aria-busy="true"]::before {
  content: "";
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotation 0.8s linear infinite;
}
.icon-button {
  border-radius: 50%;
  background: var(--surface);
  color: var(--text);
}
.segmented {
  display: flex;
  border-radius: 12px;
  background: var(--surface);
  color: var(--secondaryText);
}
.segmented [aria-pressed="true"] {
  border-radius: 12px;
  background: var(--action);
  color: var(--onAction);
}

dialog {
  width: min(360px, 100% - 24px);
  margin: auto;
}
dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

@keyframes rotation {
  to {
    rotate: 1turn;
  }
}
