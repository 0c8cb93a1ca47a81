import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Printer } from "@/adapters/printer";

/** In points. The library's default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export const nativePrinter: Printer = {
  printHtml: async (html) => {
    try {
      await printAsync({ html, ...A4_SIZE });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
  shareHtmlAsPdf: async (html) => {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE });
    await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
