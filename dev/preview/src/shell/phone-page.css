/* Both bars invert what is behind them, so they are light on a dark screen and dark on a light one. */
.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  height: 41px;
  align-items: center;
  gap: 5px;
  padding: 6px 30px 0 34px;
  color: #fff;
  font: 15px var(--font);
  mix-blend-mode: difference;
}
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}
.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  backdrop-filter: blur(100px) grayscale(1) invert(1) contrast(20);
}
.panel-handle {
  position: fixed;
  top: 0;
  left: calc(50% - 32px);
  width: 64px;
  height: 44px;
  padding: 0 20px;
  border: 0;
  background: none;
  cursor: pointer;
}
.panel-handle::before {
  content: "";
  display: block;
  height: 4px;
  margin-top: 8px;
  border-radius: 2px;
  background: #8888;
}
.panel-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: 100%;
  margin: 0;
  padding: 4px 12px 16px;
  border: 0;
  border-radius: 0 0 28px 28px;
  background: var(--page);
  color: var(--text);
  font: 20px var(--font);
}
.panel-dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 16px;
}
.panel-dialog header button,
.permission-prompt button {
  height: 48px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: var(--accent);
  font: 16px var(--font);
  cursor: pointer;
}
.permission-prompt {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: var(--input);
  color: var(--text);
  font: 17px var(--font);
  text-align: center;
}
.permission-prompt p {
  margin: 0;
  padding: 24px;
  border-bottom: 1px solid #fff2;
}
.permission-prompt button {
  width: 50%;
}
dialog::backdrop {
  background: #0009;
}

/* In a right-to-left layout, a phone swaps `left` and `right` on Text but not on TextInput. */
:root[dir="rtl"] [style*="text-align: left"]:not(input, textarea) {
  text-align: right !important;
}
:root[dir="rtl"] [style*="text-align: right"]:not(input, textarea) {
  text-align: left !important;
}

/* A phone draws no outline around a focused input; the app's own border shows the focus. */
input,
textarea {
  outline: none;
}
