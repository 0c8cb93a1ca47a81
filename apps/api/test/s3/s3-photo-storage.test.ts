import { describe } from "vitest";
import { createS3PhotoStorage } from "../../src/adapters/s3-photo-storage.js";
import { loadS3Config } from "../../src/config/config.js";
import { testPhotoStorageContract } from "../support/photo-storage-contract.js";

// `npm run test:s3` runs this file against the server that the S3_* variables name.
describe("S3 photo storage", () => {
  testPhotoStorageContract(createS3PhotoStorage(loadS3Config(process.env)));
});
