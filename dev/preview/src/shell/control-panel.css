.panel {
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
  color: var(--secondary-text);
  font: 13px var(--font);
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 28px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--surface);
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}
.panel legend {
  margin-bottom: 6px;
  padding: 0;
}
.panel label {
  width: 100%;
}
.panel button,
.panel select {
  height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 16px;
  background: var(--input);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}
.panel select {
  width: 100%;
  margin-top: 6px;
}
.panel button:enabled:hover {
  filter: brightness(1.2);
}
.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}
.panel button[aria-pressed="true"] {
  background: var(--accent);
  color: var(--on-accent);
}
.panel [role="alert"] {
  margin: 0;
  color: var(--danger);
}
.panel dl {
  display: grid;
  gap: 6px 16px;
  grid-template-columns: max-content 1fr;
  margin: 0;
}
.panel dd {
  max-height: 4lh;
  margin: 0;
  overflow-y: auto;
  color: var(--text);
  overflow-wrap: anywhere;
}
