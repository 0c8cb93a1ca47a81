/** The app's dark theme, for the web pages. */
export const PAGE_STYLE = `
@font-face{font-family:Outfit;src:url(/fonts/outfit.woff2);font-weight:100 900;font-display:swap}
@font-face{font-family:Cairo;src:url(/fonts/cairo.woff2);font-weight:200 1000;font-display:swap;unicode-range:U+0600-06FF}
:root{color-scheme:dark;--surface:#141414;--input:#1F1F1F;--border:#FFFFFF1A;--text:#F4F7F4;--secondary:#A9B5AB;--accent:#9EF700;--on-accent:#0C0A09;--danger:#FF6B6B;--warning:#FFB020}
*{box-sizing:border-box;margin:0}
body{max-width:600px;margin:auto;background:#000;color:var(--text);font:16px/1.45 Outfit,Cairo,system-ui,sans-serif;overflow-wrap:anywhere}
:lang(ar){line-height:1.7}
header,footer{display:flex;flex-wrap:wrap;align-items:center;gap:0 20px;padding:8px 20px}
header{justify-content:space-between}
header a,footer a{display:flex;align-items:center;gap:6px;min-width:44px;min-height:44px;text-decoration:none}
footer{justify-content:center;padding-block:24px}
footer a{color:var(--secondary);font-size:14px}
main,section,form,ul{display:grid;grid-template-columns:minmax(0,1fr);gap:12px}
main{gap:28px;padding:12px 20px}
h1{font-size:32px;line-height:1.25}
h2{font-size:20px}
ul{padding-inline-start:20px;color:var(--secondary)}
li::marker,a{color:var(--accent)}
.brand{color:var(--text);font-size:22px;font-weight:700}
.secondary,small{color:var(--secondary)}
small{display:block;font-size:13px}
.user-text{white-space:pre-line}
.button{display:flex;flex:1 1 auto;align-items:center;justify-content:center;min-height:56px;padding:0 20px;border:0;border-radius:99px;background:var(--input);color:var(--text);font:inherit;font-size:17px;font-weight:600;text-decoration:none;cursor:pointer}
.button:active{transform:scale(.96)}
.wide{flex-basis:100%}
.tag{padding:3px 10px;border-radius:99px;background:var(--input);font-size:13px;font-weight:500}
.primary{background:var(--accent);color:var(--on-accent)}
.tinted{background:#9EF70024;color:var(--accent)}
.destructive{background:var(--danger);color:var(--on-accent)}
.row{display:flex;align-items:center;flex-wrap:wrap;gap:8px}
.notice{padding:12px 16px;border-radius:18px;font-weight:600}
.warning{background:#FFB02024;color:var(--warning)}
.error{background:#FF6B6B24;color:var(--danger)}
.star{color:var(--warning)}
.hero{width:calc(100% + 40px);margin:-12px -20px -60px;aspect-ratio:3/2;object-fit:cover;mask-image:linear-gradient(#000 55%,transparent);z-index:-1}
label{display:grid;gap:8px;font-weight:600}
input{width:100%;height:52px;padding:0 16px;border:0;border-radius:16px;background:var(--input);color:inherit;font:inherit}
input:focus{outline:2px solid var(--accent)}
details{border-radius:18px;background:var(--surface)}
summary{display:flex;align-items:center;gap:8px;min-height:52px;padding:0 16px;cursor:pointer}
summary::-webkit-details-marker{display:none}
summary small{margin-inline-start:auto}
summary::after{content:"+";color:var(--accent);font-size:20px}
[open] summary::after{content:"−"}
.class{display:flex;gap:12px;margin:0 16px;padding:12px 0;border-top:1px solid var(--border);font-size:15px}
.class>div:first-child{flex:0 0 72px}
`;
