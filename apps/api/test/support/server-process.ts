import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { DestinationStream } from "pino";

export const API_DIRECTORY = new URL("../..", import.meta.url);

/**
 * The first line of the child's output is JSON that holds the address on which it listens. The
 * output is discarded unless `logDestination` is given.
 */
export async function startServerProcess(
  args: string[],
  environment: NodeJS.ProcessEnv,
  logDestination?: DestinationStream,
) {
  const child = spawn(process.execPath, args, {
    cwd: API_DIRECTORY,
    env: { NODE_ENV: "production", ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exit = once(child, "close");
  createInterface(child.stderr).on("line", (line) => {
    console.error(line);
    logDestination?.write(line);
  });
  const lines = createInterface(child.stdout).on("line", (line) => logDestination?.write(line));
  const [firstLine] = await Promise.race([once(lines, "line"), once(lines, "close")]);
  if (!firstLine) throw new Error(`node ${args.join(" ")} exited before it listened.`);

  return {
    child,
    origin: `http://127.0.0.1:${JSON.parse(firstLine).address.port}`,
    async stopServer(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
      child.kill(signal);
      await exit;
    },
  };
}
