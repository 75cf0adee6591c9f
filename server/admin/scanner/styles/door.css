.sign-in {
  gap: 12px;
  margin-top: 8vh;
  padding: 20px;
}
.sign-in label {
  margin-block: 4px -4px;
}
.account {
  gap: 0 16px;
}
header + div > h1 {
  margin-top: 12px;
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  width: 44px;
  height: 44px;
  border-radius: 12px;
}
.thumbnail.large {
  width: 64px;
  height: 64px;
}
.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.option {
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  cursor: pointer;
}
.option:has(:checked) {
  border-color: var(--link);
  background: var(--linkTint);
}
.option .grow {
  display: grid;
}
.option b {
  font-size: 0.875rem;
  font-weight: 600;
}
.option input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--action);
  scroll-margin-bottom: 160px;
}

.sticky-action {
  position: sticky;
  bottom: 0;
  margin: auto -12px calc(-1 * max(12px, env(safe-area-inset-bottom)));
  padding: 12px 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.sync-status {
  position: sticky;
  top: 4px;
  z-index: 1;
  padding: 8px 12px;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: 12px;
}
.sync-status p {
  font-size: 0.8125rem;
}

.camera {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  overflow: hidden;
  min-height: clamp(220px, 34dvh, 340px);
  padding: 16px;
  border-radius: 20px;
  background: radial-gradient(circle at 50% 40%, #4a1442, #1e0826);
  color: #f3f5f9;
  text-align: center;
}
.camera video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.camera .icon-button {
  position: absolute;
  top: 8px;
  right: 8px;
}
.viewfinder {
  position: absolute;
  height: 76%;
  aspect-ratio: 1;
  border: 3px solid var(--brand);
  border-radius: 20px;
  box-shadow: 0 0 0 400px rgb(0 0 0 / 40%);
}

.code-form {
  gap: 6px;
  padding-block: 12px;
}
.admitted {
  gap: 4px;
  padding-block: 10px 16px;
}
.admitted .grow {
  font-weight: 600;
}
.admitted strong {
  font-size: 1.75rem;
  font-weight: 800;
}
progress {
  overflow: hidden;
  width: 100%;
  height: 8px;
  border: 0;
  border-radius: 4px;
  background: var(--mutedSurface);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--brand);
}
progress::-moz-progress-bar {
  background: var(--brand);
}

.scan-row {
  padding: 8px 0;
}
.scan-row + .scan-row {
  border-top: 1px solid var(--border);
}
.scan-row b {
  font-weight: 600;
}
.scan-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
}
.conflicts {
  border-color: var(--danger);
}
.conflicts h2 {
  color: var(--danger);
}
