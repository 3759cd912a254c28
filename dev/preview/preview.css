/* Every rule is scoped to a class, because the app's own document loads this file too. */
.shell,
.system-bars,
.system-dialog,
.startup-error {
  color-scheme: light dark;
  --text: light-dark(#1b1c1e, #e8e9eb);
  --secondary-text: light-dark(#5c6067, #a2a6ad);
  --surface: light-dark(#ffffff, #1c1d20);
  --control: light-dark(#f2f3f5, #2b2d31);
  --border: light-dark(#d9dbdf, #3b3e44);
  color: var(--text);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.startup-error {
  position: fixed;
  inset: 0;
  margin: 0;
  padding: 24px;
  background: var(--surface);
  white-space: pre-wrap;
}

.shell {
  position: fixed;
  inset: 0;
  display: flex;
  background: light-dark(#dfe1e5, #34363b);
}

.shell main {
  position: relative;
  flex: 1;
  overflow: hidden;
}

.shell iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  border: 0;
  background: #111214;
  box-shadow:
    0 0 0 10px #111214,
    0 0 0 11px #55585e;
}

.shell aside {
  overflow-y: auto;
  background: var(--surface);
}

.shell.narrow iframe {
  inset: 0;
  width: 100%;
  height: 100%;
  box-shadow: none;
}

.shell.narrow aside {
  position: absolute;
  inset: 0;
  padding-top: 24px;
}

/* It sits in the simulated status bar, where it covers nothing of the app. */
.panel-toggle {
  position: absolute;
  top: 2px;
  left: 50%;
  transform: translateX(-50%);
}

.shell button,
.shell select {
  min-height: 30px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.shell button:active {
  background: var(--border);
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 16px;
  border-bottom: 1px solid var(--border);
}

.panel :is(h2, p, ul, pre) {
  margin: 0;
  padding: 0;
}

.panel h2 {
  font-size: 14px;
}

.panel :is(p, small) {
  color: var(--secondary-text);
}

.panel :is(pre, .mail) {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel ul {
  max-height: 140px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 6px;
}

.panel ul:empty {
  display: none;
}

.panel :is(li, .field) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel li {
  min-height: 30px;
  padding: 0 10px;
  overflow-wrap: anywhere;
}

.panel li.mail {
  display: grid;
  gap: 2px;
  padding: 8px 10px;
}

.panel li + li {
  border-top: 1px solid var(--border);
}

.panel li button {
  flex: none;
  padding: 0;
  border: 0;
  background: none;
  color: var(--secondary-text);
  text-decoration: underline;
}

.panel select {
  width: 176px;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel .buttons button {
  flex: auto;
}

.status-bar,
.gesture-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  display: flex;
  align-items: center;
  pointer-events: none;
}

.status-bar {
  top: 0;
  justify-content: space-between;
  padding: 0 24px;
  font-weight: 500;
}

.gesture-bar {
  bottom: 0;
  justify-content: center;
}

.gesture-bar::after {
  content: '';
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.system-dialog {
  width: 270px;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 28px;
  background: var(--control);
  font-size: 14px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 20px;
  font-weight: 400;
}

.system-dialog footer {
  text-align: end;
}

.system-dialog button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: light-dark(#0b57d0, #a8c7fa);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
