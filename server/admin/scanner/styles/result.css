/* A result has the same colours in both themes, so that staff know it at a glance. */

.result {
  position: fixed;
  inset: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  overflow-y: auto;
  padding: max(16px, env(safe-area-inset-top)) 16px max(16px, env(safe-area-inset-bottom));
  background: var(--fill);
  color: var(--ink);
  text-align: center;
}
.result[data-tone="success"] {
  --fill: #15803d;
  --ink: #fff;
}
.result[data-tone="warning"] {
  --fill: #fbbf3c;
  --ink: #2b1503;
}
.result[data-tone="danger"] {
  --fill: #c62828;
  --ink: #fff;
}
.result > * {
  width: min(100%, 448px);
}
.result-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2.2dvh;
}
.result-icon {
  display: grid;
  place-items: center;
  height: 15dvh;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--ink);
  color: var(--fill);
}
.result-icon svg {
  width: 56%;
  height: 56%;
}
.result h1 {
  font-size: clamp(2rem, 11vw, 3rem);
}
.result-description {
  font-size: 1.1875rem;
  font-weight: 600;
  white-space: pre-line;
}
.result-input,
.result-seat {
  width: 100%;
  padding: 16px;
  border-radius: 20px;
  background: rgb(0 0 0 / 14%);
}
.result-input {
  overflow: hidden;
  max-height: 20dvh;
  font-family: ui-monospace, monospace;
}
.result-seat p {
  font-size: 1.5rem;
  font-weight: 700;
}
.result-seat dl {
  display: flex;
  justify-content: space-evenly;
  gap: 0 16px;
  flex-wrap: wrap;
  margin-top: 8px;
}
.result-seat dt {
  font-size: 1.0625rem;
  font-weight: 500;
}
.result-seat dd {
  font-size: clamp(3.5rem, 11dvh, 6rem);
  font-weight: 800;
  line-height: 1;
}
.result .button {
  min-height: 56px;
  border: 0;
  background: var(--ink);
  color: var(--fill);
  font-size: 1.0625rem;
}
