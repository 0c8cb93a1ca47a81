import escapeHtml from "escape-html";
import { toString as renderQrCode } from "qrcode";
import type { Language } from "@/domain/language";
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from "@/theme/brand-mark";
import { COLORS } from "@/theme/colors";
import { POSTER_CONTENT } from "./poster-content";

const LONG_NAME_LENGTH = 30;

// Sizes are relative to the page's width, because iOS and Android lay a printed page out at
// different scales. The poster stays well short of A4's height, 141vw, to avoid a blank second page.
// Colour comes from borders and SVG, since printers leave CSS backgrounds out.
const STYLE = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { padding: 7vw 6vw 0; color: ${COLORS.light.text}; text-align: center; font: 2.3vw/1.35 system-ui, sans-serif; }
  main { height: 125vw; display: flex; flex-direction: column; justify-content: space-between; align-items: center; padding: 4vw; border: 0.7vw solid; border-radius: 5vw; }
  header { display: flex; align-items: center; gap: 2.4vw; font-size: 5vw; font-weight: 800; }
  header > svg { width: 10vw; }
  h1 { max-width: 100%; font-size: 5vw; line-height: 1.2; overflow-wrap: anywhere; }
  h1.long { font-size: 3vw; }
  [lang="ar"] { font-size: 1.15em; font-weight: 700; }
  .headline { font-size: 4.6vw; font-weight: 800; }
  .code svg { display: block; width: 52vw; height: 52vw; }
  ol { width: 100%; display: flex; gap: 2vw; list-style: none; }
  li { flex: 1; }
  li b { display: block; width: 5vw; margin: 0 auto 1vw; border: 0.35vw solid; border-radius: 50%; color: ${COLORS.light.accent}; font-size: 2.6vw; line-height: 4.3vw; }
  footer { display: flex; align-items: baseline; gap: 3vw; color: ${COLORS.light.accent}; font-size: 2vw; }
`;

const BRAND_TILE = `<svg viewBox="0 0 100 100">
  <rect width="100" height="100" rx="26" fill="${COLORS.dark.background}"/>
  <svg x="16" y="16" width="68" height="68" viewBox="${BRAND_MARK_VIEW_BOX}">
    <path d="${BRAND_MARK_PATH}" fill="${COLORS.dark.accent}" fill-rule="evenodd"/>
  </svg>
</svg>`;

function renderBilingualText({ ar, en }: Record<Language, string>): string {
  return `<p lang="ar" dir="rtl">${ar}</p><p lang="en">${en}</p>`;
}

/** Builds the A4 poster. It loads no file, because iOS cannot print a page that does. */
export async function buildPosterHtml(gymName: string, payload: string): Promise<string> {
  const { appName, headline, steps, footer } = POSTER_CONTENT;
  const qrCodeSvg = await renderQrCode(payload, { type: "svg" });
  const nameClass = gymName.length > LONG_NAME_LENGTH ? "long" : "";
  const stepItems = steps.map(
    (step, index) => `<li><b>${index + 1}</b>${renderBilingualText(step)}</li>`,
  );

  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(gymName)}</title>
  <style>${STYLE}</style>
</head>
<body>
  <main>
    <header>${appName.en}${BRAND_TILE}${appName.ar}</header>
    <div class="headline">${renderBilingualText(headline)}</div>
    <div class="code">${qrCodeSvg}</div>
    <h1 dir="auto" class="${nameClass}">${escapeHtml(gymName)}</h1>
    <ol>${stepItems.join("")}</ol>
    <footer>${renderBilingualText(footer)}</footer>
  </main>
</body>
</html>`;
}
