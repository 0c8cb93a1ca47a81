.desktop {
  display: flex;
  flex: 1;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: min(4vw, 56px);
  padding: 0 16px;
  background: radial-gradient(circle at 35% 45%, #1c2610, var(--page) 55%);
  color: var(--text);
  font: 14px var(--font);
}
.desktop-phone {
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #050505;
  box-shadow:
    0 0 0 2px #41443e,
    0 30px 80px #000;
}
.desktop-phone iframe {
  display: block;
  border: 0;
  border-radius: 47px;
}
.desktop-sidebar {
  box-sizing: border-box;
  width: 480px;
  max-height: 100vh;
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;
  color-scheme: dark;
}
.desktop-sidebar header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
}
.desktop-sidebar header svg {
  width: 52px;
  fill: var(--accent);
}
.desktop-sidebar h1 {
  margin: 0;
  font: 26px var(--font);
}
.desktop-sidebar header p {
  margin: 0;
  color: var(--secondary-text);
}
