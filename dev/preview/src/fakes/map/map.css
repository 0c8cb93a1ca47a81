.map {
  --land: #1c1d1b;
  --farmland: #1f3220;
  --water: #102a3e;
  --river: #1b4260;
  --street: #2e302d;
  --road: #4b4d45;
  --label: #a9b5ab;
  --control: #000;
  --marker: #9ef700;
  --on-marker: #0c0a09;
  --selected-marker: #fff;
  position: absolute;
  inset: 0;
  overflow: clip;
  container-type: size;
  background: var(--land);
  user-select: none;
}
.map[data-color-scheme="light"] {
  --land: #f0eadb;
  --farmland: #cfe5bf;
  --water: #a9d3ec;
  --river: #8cc2e4;
  --street: #fff;
  --road: #e6c583;
  --label: #4a5f4e;
  --control: #fff;
  --marker: #1b6e27;
  --on-marker: #fff;
  --selected-marker: #142016;
}
.map button {
  padding: 0;
  border: 0;
  cursor: pointer;
  touch-action: none;
}
.map-surface {
  height: 100%;
  cursor: grab;
  touch-action: none;
}
.map-drawing {
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.map-drawing text {
  fill: var(--label);
  stroke: var(--land);
  stroke-width: 3;
  paint-order: stroke;
  font: 12px var(--font);
  text-anchor: middle;
}
.map-pin {
  position: absolute;
  width: 44px;
  height: 44px;
  background: none;
  color: var(--marker);
  filter: drop-shadow(0 2px 3px #0006);
  translate: -50% -95%;
  transform-origin: 50% 95%;
}
.map-pin[aria-pressed="true"] {
  z-index: 1;
  color: var(--selected-marker);
  scale: 1.25;
}
.map .map-pin[data-draggable="true"] {
  color: var(--marker);
  cursor: move;
  scale: 1.25;
}
.map-cluster {
  position: absolute;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: radial-gradient(
    var(--marker) 16px,
    color-mix(in srgb, var(--marker) 28%, transparent) 17px
  );
  color: var(--on-marker);
  font: 15px var(--font);
  translate: -50% -50%;
}
.map-zoom {
  position: absolute;
  right: 0;
  display: grid;
  margin: 16px;
  overflow: hidden;
  border-radius: 22px;
  box-shadow: 0 2px 8px #0004;
}
.map-zoom button {
  width: 44px;
  height: 44px;
  background: var(--control);
  color: var(--selected-marker);
  font: 22px var(--font);
}
@container (height < 260px) {
  .map-zoom {
    display: none;
  }
}
