import Constants from "expo-constants";
import { z } from "zod";

const buildSettingsSchema = z.object({
  apiBaseUrl: z.string("EXPO_PUBLIC_API_BASE_URL is not set. Set it, or run `npm run dev`."),
  hasAndroidMapKey: z.boolean(),
  hasIosMapKey: z.boolean(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Returns the `extra` field of app.config.ts. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
