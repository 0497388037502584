/* `optional` never swaps the font after the first paint, so it cannot shift the layout. */
@font-face {
  font-family: Montserrat;
  font-weight: 500 700;
  font-display: optional;
  src: url("fonts/montserrat-latin.woff2");
}
@font-face {
  font-family: Montserrat;
  font-weight: 500 700;
  font-display: swap;
  src: url("fonts/montserrat-latin-ext.woff2");
  unicode-range: U+100-17F, U+218-21B;
}

:root {
  --background: #f6f5f1;
  --surface: #fff;
  --surface-muted: #ecebe4;
  --border: #e2e0d7;
  --text: #1d1b15;
  --text-muted: #655f4e;
  --brand-surface: #2b4668;
  --shirt: #2b4668;
  --primary: #0f66d0;
  --on-primary: #fff;
  --primary-container: #e3effd;
  --primary-text: #0d5cbd;
  --success-container: #dcf3e1;
  --success-text: #17692b;
  --danger-container: #fde5e3;
  --danger-text: #b3261e;
  --warning-container: #fdf0cd;
  --warning-text: #7a5400;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0e0b;
    --surface: #1d1b16;
    --surface-muted: #2b2921;
    --border: #332f26;
    --text: #f4f3ef;
    --text-muted: #b0aa97;
    --brand-surface: #27405f;
    --shirt: #4a6b96;
    --primary: #6cb0ff;
    --on-primary: #06203f;
    --primary-container: #12294a;
    --primary-text: #8cc1ff;
    --success-container: #14301b;
    --success-text: #7fdc94;
    --danger-container: #3d1715;
    --danger-text: #ff9d94;
    --warning-container: #362a08;
    --warning-text: #f3cc62;
  }
}

/* Base */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.4 Montserrat,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}
main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 32rem;
  min-height: 100svh;
  margin: auto;
  padding: 16px;
}
h1,
h2 {
  font-size: 1.25rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
  text-wrap: balance;
}
h1 {
  font-size: 1.4375rem;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}
button:enabled {
  cursor: pointer;
}
footer {
  margin-top: auto;
  padding: 32px 0 12px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[tabindex="-1"] {
  outline: 0;
}
[hidden],
[data-closed="true"] .when-open,
[data-closed="false"] .when-closed {
  display: none !important;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* The roster is not painted before the script has put the remembered children above it. */
.poll:not(.ready) .replies {
  visibility: hidden;
}
.ready .script-fallback {
  display: none;
}
.script-fallback {
  animation: reveal 3s step-end;
}
@keyframes reveal {
  from {
    visibility: hidden;
  }
}

/* Match header */
.match,
.pitch {
  position: relative;
  overflow: hidden;
  border-radius: 16px;
  background: var(--brand-surface);
  color: #fff;
}
.match {
  --halfway-line: calc(100% - 35px);
  --circle-size: 62px;
  display: grid;
  gap: 7px;
  padding: 17px 16px 15px;
}
:is(.match, .pitch)::before,
:is(.match, .pitch)::after {
  content: "";
  position: absolute;
  top: 50%;
  left: var(--halfway-line);
  transform: translate(-50%, -50%);
}
:is(.match, .pitch)::before {
  height: 100%;
  border-left: 1px solid #fff2;
}
:is(.match, .pitch)::after {
  width: var(--circle-size);
  height: var(--circle-size);
  border: 1px solid #fff2;
  border-radius: 50%;
}
.match p {
  display: flex;
  align-items: center;
  gap: 6px;
  color: #c9d6e6;
  font-size: 0.8125rem;
}
.team-name {
  font-weight: 600;
}

/* Shirt */
.shirt {
  display: grid;
  flex: none;
  place-items: center;
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 700;
}
.shirt-number {
  margin-top: 0.2em;
}
.shirt > * {
  grid-area: 1 / 1;
}
.icon-shirt {
  width: 3em;
  height: 3em;
  fill: var(--shirt);
  stroke: var(--shirt);
  stroke-width: 1;
}

/* Buttons and messages */
.success,
[value="available"] {
  --tone-container: var(--success-container);
  --tone-text: var(--success-text);
}
.danger,
[value="unavailable"] {
  --tone-container: var(--danger-container);
  --tone-text: var(--danger-text);
}
.warning {
  --tone-container: var(--warning-container);
  --tone-text: var(--warning-text);
}
.info {
  --tone-container: var(--primary-container);
  --tone-text: var(--primary-text);
}
.neutral,
.button:disabled {
  --tone-container: var(--surface-muted);
  --tone-text: var(--text-muted);
}
.primary {
  --tone-container: var(--primary);
  --tone-text: var(--on-primary);
}
.button,
.message {
  display: flex;
  align-items: center;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--tone-container);
  color: var(--tone-text);
}
.button {
  justify-content: center;
  gap: 6px;
  min-height: 52px;
  padding: 8px;
  font-weight: 600;
  text-decoration: none;
}
.button[aria-pressed="true"]:enabled {
  background: var(--tone-text);
  color: var(--surface);
}
.answered [aria-pressed="false"]:enabled {
  border-color: var(--border);
  background: none;
  color: var(--text);
}
.button:disabled,
[aria-disabled="true"]:not(:focus),
.button:active,
.link:active {
  opacity: 0.6;
}
.answers {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.answers .button {
  flex: 1;
  white-space: nowrap;
}
.message {
  gap: 12px;
  padding: 11px 12px;
  font-size: 0.8125rem;
}
.message .icon {
  font-size: 1.125rem;
}
.message strong {
  display: block;
  margin-bottom: 2px;
}

/* Child cards */
.card,
.roster ul {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.card {
  margin-bottom: 12px;
  padding: 15px;
  scroll-margin: 16px;
}
.card header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: -2px 0 10px;
}
.when-closed h2 {
  font: inherit;
  font-weight: 600;
  letter-spacing: 0;
}
.when-closed p {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.card-status > *,
.script-fallback a {
  width: 100%;
  margin-top: 12px;
}
.page-status > * {
  margin-bottom: 12px;
}
.links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
  min-height: 14px;
  margin-bottom: -14px;
}
.link {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  color: var(--primary-text);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}
button.link {
  margin-left: auto;
}

/* Roster */
.roster h2 {
  margin: 6px 4px 11px;
}
.roster .other-child-heading {
  margin-bottom: 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}
.roster ul {
  overflow: hidden;
  list-style: none;
}
.roster li:not([hidden]) ~ li {
  border-top: 1px solid var(--border);
}
.roster .answers {
  padding: 2px 14px 14px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding: 8px 14px;
  font-weight: 600;
  text-align: left;
}
.row:focus-visible {
  border-radius: 15px;
  outline-offset: -4px;
}
.row:enabled:active {
  background: var(--surface-muted);
}
.row:disabled,
.icon-chevron {
  color: var(--text-muted);
}
.icon-chevron {
  margin-left: auto;
}
.expanded {
  box-shadow: inset 3px 0 var(--primary);
}
.expanded .icon-chevron,
.row:disabled .icon-chevron {
  visibility: hidden;
}

/* Error page */
.error {
  text-align: center;
}
.error p {
  padding: 0 12px 12px;
  color: var(--text-muted);
}
.error footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 600;
}
.pitch {
  --halfway-line: 50%;
  --circle-size: 148px;
  --shirt: #fff;
  display: grid;
  height: 196px;
  margin: auto 0 16px;
}
.pitch .shirt {
  z-index: 1;
  color: var(--brand-surface);
  font-size: 32px;
}

@media (max-width: 340px) {
  h1 {
    font-size: 1.1875rem;
  }
  h2 {
    font-size: 1.0625rem;
  }
  main,
  .card {
    padding-inline: 12px;
  }
}
@media (prefers-reduced-motion: no-preference) {
  .icon-spinner {
    animation: spin 1s linear infinite;
  }
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
