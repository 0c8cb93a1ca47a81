:root {
  --font: Outfit_600SemiBold, Cairo_600SemiBold, system-ui, sans-serif;
  --page: #0b0c0a;
  --surface: #181917;
  --input: #272925;
  --text: #f4f7f4;
  --secondary-text: #a9b5ab;
  --accent: #9ef700;
  --on-accent: #0c0a09;
  --danger: #ff6b6b;
  background: #000;
}

/* Unlike `hidden`, `clip` also stops focus from scrolling to a view outside the screen. */
#root {
  overflow: clip;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
