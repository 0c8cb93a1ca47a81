// Exports the Android and iOS release bundles. Fails if one contains a development or test
// module, or if the Android bytecode exceeds MAX_ANDROID_BYTECODE_BYTES.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = "apps/mobile";
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, "dist");
const MAX_ANDROID_BYTECODE_BYTES = 6_000_000;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

type Platform = "android" | "ios";

function getBundlePath(platform: Platform): string {
  const metadata: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
  );
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function checkModulePaths(platform: Platform): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${getBundlePath(platform)}.map`, "utf8"),
  );
  const modulePaths = sourceMap.sources.filter((source) => !source.includes("node_modules/"));
  assert(
    modulePaths.includes("/apps/mobile/src/App.tsx"),
    `The ${platform} source map does not list modules by their path in the repository`,
  );
  const forbiddenPaths = modulePaths.filter((modulePath) => /\/(dev|test)\//.test(modulePath));
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(", ")}`,
  );
  console.log(`${platform}: ${modulePaths.length} project modules, none from dev/ or test/`);
}

function checkAndroidBytecodeSize(): void {
  const byteCount = statSync(getBundlePath("android")).size;
  const summary = `android: ${byteCount} bytes of bytecode, limit ${MAX_ANDROID_BYTECODE_BYTES}`;
  assert(byteCount <= MAX_ANDROID_BYTECODE_BYTES, summary);
  console.log(summary);
}

const bytecodeFlag = hasHermesCompiler ? "" : "--no-bytecode";
execSync(`expo export --platform android --platform ios --source-maps ${bytecodeFlag}`, {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_BASE_URL: "https://api.gawla.test" },
  stdio: "inherit",
});

checkModulePaths("android");
checkModulePaths("ios");
if (hasHermesCompiler) checkAndroidBytecodeSize();
else console.warn("android: bytecode size not checked, because linux-arm64 has no Hermes compiler");
