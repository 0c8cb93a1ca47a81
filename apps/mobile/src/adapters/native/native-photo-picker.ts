import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX, type PhotoPicker } from "@/adapters/photo-picker";

/** Always re-encodes: iOS can return HEIC, sometimes labelled as JPEG. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size is used because the picker may report a width and height of 0.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > PHOTO_MAX_EDGE_PX) {
    image.release();
    context.resize(width >= height ? { width: PHOTO_MAX_EDGE_PX } : { height: PHOTO_MAX_EDGE_PX });
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg.uri;
}

/** Converts one photo at a time, because a decoded 50-megapixel photo takes 200 MB. */
async function convertAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets) uris.push(await convertToJpeg(asset.uri));
  return uris;
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhotos: async (maxCount) => {
    // A `selectionLimit` of 0 means no limit.
    if (maxCount < 1) return [];
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // The document picker of older Android versions ignores `selectionLimit`.
    return convertAssets(assets?.slice(0, maxCount) ?? []);
  },
  recoverPendingPhotos: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? convertAssets(result.assets ?? []) : [];
  },
  readBytes: (uri) => new File(uri).arrayBuffer(),
};
