import http from "node:http";
import https from "node:https";
import { buffer } from "node:stream/consumers";
import { Client, S3Error } from "minio";
import type { S3Config } from "../config/config.js";
import type { PhotoStorage } from "./photo-storage.js";

const REQUEST_TIMEOUT_MS = 5000;

/** The bucket must exist. It can stay private, because the API serves the files. */
export function createS3PhotoStorage(
  { endpoint, region, bucket, accessKey, secretKey }: S3Config,
  requestTimeoutMs: number = REQUEST_TIMEOUT_MS,
): PhotoStorage {
  const { hostname, port, protocol } = new URL(endpoint);
  const useSSL = protocol === "https:";

  // minio has no timeout option, so its transport adds one.
  function sendRequest(
    options: http.RequestOptions,
    onResponse?: (response: http.IncomingMessage) => void,
  ): http.ClientRequest {
    const signal = AbortSignal.timeout(requestTimeoutMs);
    return (useSSL ? https : http).request({ ...options, signal }, onResponse);
  }

  const client = new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL,
    region,
    accessKey,
    secretKey,
    transport: { request: sendRequest as typeof http.request },
  });

  return {
    async putFile(key: string, bytes: Uint8Array): Promise<void> {
      const metadata = { "Content-Type": "image/jpeg" };
      await client.putObject(bucket, key, Buffer.from(bytes), bytes.length, metadata);
    },

    async getFile(key: string): Promise<Uint8Array | null> {
      try {
        return await buffer(await client.getObject(bucket, key));
      } catch (error) {
        if (error instanceof S3Error && error.code === "NoSuchKey") return null;
        throw error;
      }
    },

    async deleteFile(key: string): Promise<void> {
      await client.removeObject(bucket, key);
    },
  };
}
