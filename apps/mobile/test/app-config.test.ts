import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import createConfig from "../app.config";

const PROJECT_DIRECTORY = path.join(__dirname, "..");

describe("the API address", () => {
  function createConfigWith(nodeEnv: "development" | "production", apiBaseUrl: string) {
    Object.assign(process.env, {
      NODE_ENV: nodeEnv,
      EXPO_PUBLIC_API_BASE_URL: apiBaseUrl,
    });
    return createConfig();
  }

  afterEach(() => Object.assign(process.env, { NODE_ENV: "test" }));

  it.each(["", "http://api.gawla.test", "api.gawla.test", "https://"])(
    "is refused in a release build when it is %p",
    (apiBaseUrl) => {
      expect(() => createConfigWith("production", apiBaseUrl)).toThrow(
        "EXPO_PUBLIC_API_BASE_URL must be an https:// URL",
      );
    },
  );

  it("may use HTTP in development", () => {
    expect(createConfigWith("development", "http://192.168.1.5:4000").extra?.apiBaseUrl).toBe(
      "http://192.168.1.5:4000",
    );
  });

  it("loses surrounding whitespace and a trailing slash", () => {
    expect(createConfigWith("production", " https://api.gawla.test/ ").extra?.apiBaseUrl).toBe(
      "https://api.gawla.test",
    );
  });
});

describe("the release configuration after its plugins have run", () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: "utf8",
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_PUBLIC_API_BASE_URL: "https://api.gawla.test",
        GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
        GOOGLE_MAPS_IOS_API_KEY: "",
      },
    },
  );
  const config = JSON.parse(output);
  const { infoPlist } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  const purposeKeys = Object.keys(infoPlist).filter(
    // The development launcher removes its local network entry from a release build.
    (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
  );

  it("declares only camera, foreground location, internet and vibration on Android", () => {
    const elements: { $: Record<string, string> }[] = manifest["uses-permission"];
    const permissions = elements
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);

    expect(permissions.sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it("has iOS purpose strings only for camera, foreground location, motion and photos", () => {
    expect(purposeKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("has no iOS background mode", () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it.each([...purposeKeys, "CFBundleDisplayName"])("has %s in English and Arabic", (key) => {
    expect(config.locales.en.ios[key]).toBe(infoPlist[key]);
    expect(config.locales.ar.ios[key]).toMatch(/^[^a-z]+$/i);
  });

  it("sets no RTL override", () => {
    expect(output).not.toMatch(/supportsRTL|forcesRTL/);
  });

  it("registers the gawla scheme on both platforms", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("gawla");
    expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"gawla"');
  });

  it("writes the Android map key to the manifest", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
    });
  });

  it("passes the API address and which map keys are set to the app", () => {
    expect(config.extra).toEqual({
      apiBaseUrl: "https://api.gawla.test",
      hasAndroidMapKey: true,
      hasIosMapKey: false,
    });
  });

  it("refers only to images that exist", () => {
    const imagePaths = [...new Set(output.match(/\.\/assets\/[\w-]+\.png/g))];

    expect(imagePaths).toHaveLength(4);
    expect(
      imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_DIRECTORY, imagePath))),
    ).toEqual([]);
  });
});
