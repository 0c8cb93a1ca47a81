import { setTimeout } from "node:timers/promises";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { signVisitCode } from "../../src/domain/visit-code.js";
import type { HttpClient } from "../../test/support/http-client.js";
import { runConcurrently } from "../../test/support/run-concurrently.js";
import type { Deployment } from "./deployment.js";
import { WriteJournal } from "./write-journal.js";

const GYM_COUNT = 40;
const REVIEWER_COUNT = 6;
const UPLOADER_COUNT = 4;
const RETRY_DELAY_MS = 50;

/** Each uploader has its own, because a gym stores equal uploads once. */
const JPEGS = await runConcurrently(UPLOADER_COUNT, (index) =>
  sharp({ create: { width: 1600 + index, height: 1200, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer(),
);

type OwnedGym = Awaited<ReturnType<Deployment["createOwnedGym"]>>;

interface Writer {
  client: HttpClient;
  journal: WriteJournal;
  index: number;
}

/** A third of the reviewers then edit the review, and a third delete it. */
async function writeReview(
  { client, journal, index }: Writer,
  { gym }: OwnedGym,
  { token, coachId }: { token: string; coachId: string },
) {
  const scan = { payload: signVisitCode(gym), lat: gym.lat, lng: gym.lng, accuracyM: 10 };
  const visitRequest = client.post(`/gyms/${gym.id}/visits`, { token, body: scan });
  const visitId = await journal.recordCreation(visitRequest, "present");
  if (!visitId) return false;

  const rating = 1 + (index % 4);
  const text = "Good coaching and clean equipment.";
  const body = { visitId, rating, text, coachRatings: [{ coachId, rating }] };
  const reviewRequest = client.post(`/gyms/${gym.id}/reviews`, { token, body });
  const id = await journal.recordCreation(reviewRequest, rating);

  if (id && index % 3 === 1) {
    const update = { rating: 5, coachRatings: [{ coachId, rating: 5 }] };
    await journal.recordChange(client.patch(`/reviews/${id}`, { token, body: update }), id, 5);
  }
  if (id && index % 3 === 2) {
    await journal.recordChange(client.delete(`/reviews/${id}`, { token }), id, "absent");
  }
  return true;
}

/** Half of the uploaders then delete the photo. */
async function uploadPhoto({ client, journal, index }: Writer, { gym, token }: OwnedGym) {
  const path = `/gyms/${gym.id}/photos`;
  const options = { token, rawBody: JPEGS[index], headers: { "Content-Type": "image/jpeg" } };
  const id = await journal.recordCreation(client.post(path, options), "present");
  if (id && index % 2 === 1) {
    await journal.recordChange(client.delete(`${path}/${id}`, { token }), id, "absent");
  }
  return id !== undefined;
}

/**
 * Starts reviewers and uploaders, each on the client that `getClient` gives it. They go through
 * the same gyms in the same order and rate one coach, so that they compete for the same rows.
 */
export async function startWriteLoad(
  deployment: Deployment,
  getClient: (writerIndex: number) => HttpClient,
) {
  const { id: coachId } = await deployment.createCoach();
  const ownedGyms = await runConcurrently(GYM_COUNT, () => deployment.createOwnedGym());
  await Promise.all(ownedGyms.map(({ gym }) => deployment.linkCoach({ gymId: gym.id, coachId })));
  const reviewers = await runConcurrently(REVIEWER_COUNT, () => deployment.createUser());
  const journal = new WriteJournal();
  let isRunning = true;

  /** Repeats `write` at a gym until it returns true. */
  async function runWriter(index: number, write: typeof uploadPhoto) {
    const writer = { client: getClient(index), journal, index };
    for (const ownedGym of ownedGyms) {
      while (isRunning && !(await write(writer, ownedGym))) await setTimeout(RETRY_DELAY_MS);
    }
  }

  const writers = Promise.all([
    ...reviewers.map(({ token }, index) =>
      runWriter(index, (writer, ownedGym) => writeReview(writer, ownedGym, { token, coachId })),
    ),
    runConcurrently(UPLOADER_COUNT, (index) => runWriter(index, uploadPhoto)),
  ]);

  async function stopLoad() {
    isRunning = false;
    await writers;
  }
  onTestFinished(stopLoad);
  return { journal, stopLoad };
}
