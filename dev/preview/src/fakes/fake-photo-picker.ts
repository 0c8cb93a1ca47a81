import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX, type PhotoPicker } from "@/adapters/photo-picker";

function chooseFiles(maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.multiple = maxCount > 1;
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}

export const fakePhotoPicker: PhotoPicker = {
  pickPhotos: async (maxCount) => Promise.all((await chooseFiles(maxCount)).map(convertToJpeg)),
  recoverPendingPhotos: async () => [],
  readBytes: async (uri) => (await fetch(uri)).arrayBuffer(),
};
