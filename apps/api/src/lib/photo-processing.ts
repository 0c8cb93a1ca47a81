import PQueue from "p-queue";
import sharp from "sharp";
import { ApiError } from "./api-error.js";

const MAX_MEGAPIXELS = 50;

// No upload is decoded twice, so the cache would only hold memory.
sharp.cache(false);
// With MALLOC_ARENA_MAX set, sharp would default to one thread per core for each photo.
sharp.concurrency(1);
/** sharp shares libuv's four threads with compression and file reads, so it gets only two. */
const encodingQueue = new PQueue({ concurrency: 2 });

interface PhotoSize {
  width: number;
  height: number;
  quality: number;
}

const FULL_SIZE: PhotoSize = { width: 2048, height: 2048, quality: 82 };
/** 1050 pixels fill a 350-point card on a 3x screen, also when the photo is a 3:4 portrait. */
const THUMBNAIL_SIZE: PhotoSize = { width: 1050, height: 1400, quality: 68 };

/** JPEG, PNG and WebP signatures in hexadecimal. No other decoder of sharp ever sees an upload. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function throwUnreadableError(): never {
  throw new ApiError(422, "photo_unreadable", "The photo is damaged or incomplete.");
}

function encodeJpeg(bytes: Uint8Array, { width, height, quality }: PhotoSize): Promise<Buffer> {
  // The default, "warning", also refuses complete photos with the quirks of some phone cameras.
  return sharp(bytes, { failOn: "error" })
    .autoOrient()
    .resize({ width, height, fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality, progressive: true })
    .toBuffer()
    .catch(throwUnreadableError);
}

/** Converts an upload to two upright JPEG files without metadata, or throws a 422. */
export async function processPhoto(
  bytes: Uint8Array,
): Promise<{ full: Buffer; thumbnail: Buffer }> {
  if (!SUPPORTED_SIGNATURE.test(Buffer.from(bytes.subarray(0, 12)).toString("hex"))) {
    throw new ApiError(422, "photo_format_unsupported", "The photo must be a JPEG, PNG or WebP.");
  }
  // Reading the header decodes no pixels, so it needs no pixel limit.
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    const message = `The photo exceeds ${MAX_MEGAPIXELS} megapixels.`;
    const params = { maxMegapixels: MAX_MEGAPIXELS };
    throw new ApiError(422, "photo_resolution_too_high", message, { params });
  }
  return encodingQueue.add(async () => {
    const full = await encodeJpeg(bytes, FULL_SIZE);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE) };
  });
}
