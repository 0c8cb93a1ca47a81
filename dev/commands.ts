import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8082";

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export function createExpoEnvironment(apiBaseUrl: string): Record<string, string> {
  // EXPO_OFFLINE skips Expo's account and version requests, which fail without internet access.
  return { EXPO_PUBLIC_API_BASE_URL: apiBaseUrl, EXPO_OFFLINE: "1", BROWSER: "none" };
}

export function createPreviewCommand(apiBaseUrl: string): ConcurrentlyCommandInput {
  return {
    name: "preview",
    command: `npm start --silent --workspace dev/preview -- --port ${PREVIEW_PORT}`,
    env: createExpoEnvironment(apiBaseUrl),
  };
}

/** Runs `commands` in parallel until Ctrl-C, or until one of them exits. */
export function runCommands(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ["success", "failure"],
    successCondition: "first",
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
