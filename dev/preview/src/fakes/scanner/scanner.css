.scanner {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: #000;
}
.scanner-wall {
  width: 100%;
  height: 100%;
  scale: 1.06;
  filter: blur(5px) brightness(0.8);
}
.scanner[data-torch="true"] .scanner-wall {
  filter: blur(5px) brightness(1.4);
}
.scanner-poster {
  position: absolute;
  top: 46%;
  left: 50%;
  display: grid;
  gap: 6px;
  padding: 14px 14px 8px;
  background: #fff;
  box-shadow: 0 6px 18px #0008;
  color: #000;
  font: 12px var(--font);
  text-align: center;
  translate: -50% -50%;
  rotate: -3deg;
}
