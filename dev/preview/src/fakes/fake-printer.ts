import type { Printer } from "@/adapters/printer";
import { appendLogEntry } from "../device/device-log";
import { openInNewTab } from "./new-tab";

async function showPage(html: string): Promise<void> {
  appendLogEntry("printedHtml", html);
  openInNewTab(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
}

export const fakePrinter: Printer = { printHtml: showPage, shareHtmlAsPdf: showPage };
