import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { nativePrinter } from "@/adapters/native/native-printer";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: "file:///poster.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const html = "<h1>Gawla</h1>";

function mockPrintError(code: string) {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error("Printing failed"), { code }));
}

it("prints on A4", async () => {
  await nativePrinter.printHtml(html);

  expect(printAsync).toHaveBeenCalledWith({ html, width: 595, height: 842 });
});

it("resolves when the user closes the iOS print dialog", async () => {
  mockPrintError("ERR_PRINT_INCOMPLETE");

  await expect(nativePrinter.printHtml(html)).resolves.toBeUndefined();
});

it("rejects when the print job fails", async () => {
  mockPrintError("ERR_PRINTING_JOB_FAILED");

  await expect(nativePrinter.printHtml(html)).rejects.toThrow("Printing failed");
});

it("shares the page as an A4 PDF", async () => {
  await nativePrinter.shareHtmlAsPdf(html);

  expect(printToFileAsync).toHaveBeenCalledWith({ html, width: 595, height: 842 });
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///poster.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});
