import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import type { BuildSettings } from "./src/adapters/native/build-settings";

const APPLICATION_ID = "com.gawla.app";
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = "#000000";

const ENGLISH_STRINGS = {
  CFBundleDisplayName: "Gawla",
  NSCameraUsageDescription:
    "Gawla uses the camera to scan a gym’s visit code, so you can review your visit.",
  NSLocationWhenInUseUsageDescription:
    "Gawla uses your location to show gyms near you, confirm your visit to a gym, and put your own gym on the map.",
  NSPhotoLibraryUsageDescription:
    "Gawla uses the photos you choose for your gym or your coach profile.",
  // expo-location links the motion API, and Apple rejects an upload without its purpose string.
  NSMotionUsageDescription: "Gawla does not ask for or use your motion activity.",
};

const ARABIC_STRINGS: typeof ENGLISH_STRINGS = {
  CFBundleDisplayName: "جولة",
  NSCameraUsageDescription: "نستخدم الكاميرا لمسح كود الزيارة في الصالة حتى تقيّم زيارتك.",
  NSLocationWhenInUseUsageDescription:
    "نستخدم موقعك لعرض الصالات القريبة منك، وتأكيد زيارتك، وتحديد مكان صالتك على الخريطة.",
  NSPhotoLibraryUsageDescription: "نستخدم الصور التي تختارها لصالتك أو لملفك كمدرب.",
  NSMotionUsageDescription: "تطبيق جولة لا يطلب بيانات حركتك ولا يستخدمها.",
};

/** Expo sets NODE_ENV to "production" whenever it bundles for a release. */
function readApiBaseUrl(): string | undefined {
  const value = process.env.EXPO_PUBLIC_API_BASE_URL?.trim() ?? "";
  const isHttpsUrl = URL.canParse(value) && new URL(value).protocol === "https:";
  if (process.env.NODE_ENV === "production" && !isHttpsUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_BASE_URL must be an https:// URL in a release build, but is "${value}".`,
    );
  }
  return value.replace(/\/+$/, "") || undefined;
}

export default function createConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim();
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY?.trim();
  const cameraPermission = ENGLISH_STRINGS.NSCameraUsageDescription;

  return {
    name: "Gawla",
    slug: "gawla",
    scheme: "gawla",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/icon.png",
    locales: {
      en: { ios: ENGLISH_STRINGS, android: { app_name: ENGLISH_STRINGS.CFBundleDisplayName } },
      ar: { ios: ARABIC_STRINGS, android: { app_name: ARABIC_STRINGS.CFBundleDisplayName } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon-monochrome.png",
        backgroundColor: BACKGROUND_COLOR,
      },
      // Expo's template and modules declare these. The system photo picker needs none of them.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      [
        "expo-image-picker",
        {
          // `cameraPermission: false` would remove Android's camera permission from the scanner too.
          cameraPermission,
          microphonePermission: false,
          photosPermission: ENGLISH_STRINGS.NSPhotoLibraryUsageDescription,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: ENGLISH_STRINGS.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: ENGLISH_STRINGS.NSMotionUsageDescription,
        },
      ],
      // With `supportsRTL` or `forcesRTL`, iOS overwrites the direction that the user chose.
      ["expo-localization", { supportedLocales: ["ar", "en"] }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      apiBaseUrl: readApiBaseUrl(),
      hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
      hasIosMapKey: Boolean(iosGoogleMapsApiKey),
    } satisfies Partial<BuildSettings>,
  };
}
