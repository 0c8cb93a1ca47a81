import { networkInterfaces } from "node:os";

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return lanInterface?.address ?? "localhost";
}

export const PORT = Number(process.env.PORT ?? 4000);

export const PUBLIC_BASE_URL = process.env.PUBLIC_BASE_URL ?? `http://${getLanAddress()}:${PORT}`;
