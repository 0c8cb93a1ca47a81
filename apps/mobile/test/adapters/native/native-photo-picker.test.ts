import { nativePhotoPicker } from "@/adapters/native/native-photo-picker";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const { File } = jest.requireMock("expo-file-system");
const { ImageManipulator } = jest.requireMock("expo-image-manipulator");
const { getPendingResultAsync, launchImageLibraryAsync } = jest.requireMock("expo-image-picker");

/** A saved image's URI is its source URI with the format appended. */
function mockSelection(uris: string[], size = { width: 800, height: 600 }) {
  const result = { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
  launchImageLibraryAsync.mockResolvedValue(result);
  getPendingResultAsync.mockResolvedValue(result);
  const resize = jest.fn();
  ImageManipulator.manipulate.mockImplementation((uri: string) => ({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
    }),
  }));
  return { resize };
}

it("encodes each picked photo as JPEG, in order", async () => {
  mockSelection(["a.heic", "b.png"]);

  expect(await nativePhotoPicker.pickPhotos(10)).toEqual(["a.heic.jpeg", "b.png.jpeg"]);
});

it.each([
  { width: 4032, height: 3024, expected: { width: 1600 } },
  { width: 3024, height: 4032, expected: { height: 1600 } },
])("resizes a photo of $width by $height to $expected", async ({ width, height, expected }) => {
  const { resize } = mockSelection(["a.heic"], { width, height });

  await nativePhotoPicker.pickPhotos(1);

  expect(resize).toHaveBeenCalledWith(expected);
});

it("does not enlarge a photo of 800 by 600", async () => {
  const { resize } = mockSelection(["a.png"], { width: 800, height: 600 });

  await nativePhotoPicker.pickPhotos(1);

  expect(resize).not.toHaveBeenCalled();
});

it("returns 2 photos when the system picker ignores a maxCount of 2", async () => {
  mockSelection(["a.png", "b.png", "c.png"]);

  expect(await nativePhotoPicker.pickPhotos(2)).toHaveLength(2);
});

it("does not open the picker for a maxCount of 0", async () => {
  await nativePhotoPicker.pickPhotos(0);

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it("returns no photos when the user cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhotos(10)).toEqual([]);
});

it("recovers a pending selection as JPEG", async () => {
  mockSelection(["a.heic"]);

  expect(await nativePhotoPicker.recoverPendingPhotos()).toEqual(["a.heic.jpeg"]);
});

it.each([null, { canceled: true, assets: null }, { code: "ERR_PICKER", message: "Failed" }])(
  "recovers no photos from the pending result %j",
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await nativePhotoPicker.recoverPendingPhotos()).toEqual([]);
  },
);

it("reads a photo's bytes from the file system", async () => {
  const bytes = Uint8Array.of(0xff, 0xd8).buffer;
  File.mockImplementation(() => ({ arrayBuffer: async () => bytes }));

  expect(await nativePhotoPicker.readBytes("file:///a.jpeg")).toBe(bytes);
  expect(File).toHaveBeenCalledWith("file:///a.jpeg");
});
