import type { Controller } from "../lib/app-types.js";
import type { getPhotoRoute } from "../routes/photo.routes.js";
import { getPhotoFile } from "../services/photo-file.service.js";

export const handleGetPhoto: Controller<typeof getPhotoRoute> = async (context) => {
  const { key } = context.req.valid("param");
  const bytes = await getPhotoFile(context.var.dependencies, key);
  // A key is never reused, so it serves as the ETag and spares hashing the file.
  return context.body(new Uint8Array(bytes), 200, {
    "Content-Type": "image/jpeg",
    "Cache-Control": "public, max-age=31536000, immutable",
    ETag: `"${key}"`,
  });
};
