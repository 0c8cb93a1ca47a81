import { type PositionPurpose, readDevicePosition } from "@/lib/position-reading";
import { createFakeClock } from "../fakes/fake-clock";
import { createFakeLocation } from "../fakes/fake-location";

jest.useFakeTimers();

function setUpDevice() {
  const clock = createFakeClock();
  const location = createFakeLocation(clock);
  const controller = new AbortController();
  const readPosition = (purpose: PositionPurpose = "visit") =>
    readDevicePosition({ clock, location }, purpose, controller.signal);
  return { clock, location, controller, readPosition };
}

it("fails without a permission request when location services are off", async () => {
  const { location, readPosition } = setUpDevice();
  location.hasServicesEnabled.mockResolvedValue(false);

  expect(await readPosition()).toEqual({ status: "failed", reason: "servicesOff" });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

it("fails when the permission is denied", async () => {
  const { location, readPosition } = setUpDevice();
  location.setPermission({ status: "denied" });

  expect(await readPosition("nearbyGyms")).toMatchObject({ reason: "permissionDenied" });
});

describe.each(["visit", "gymPin"] as const)("for the purpose %s", (purpose) => {
  it("refuses an approximate-only permission", async () => {
    const { location, readPosition } = setUpDevice();
    location.setPermission({ isPrecise: false });

    expect(await readPosition(purpose)).toMatchObject({ reason: "approximateOnly" });
  });

  it("refuses a mocked position", async () => {
    const { location, readPosition } = setUpDevice();
    location.setFirstPosition({ isMocked: true });

    expect(await readPosition(purpose)).toMatchObject({ reason: "mocked" });
  });
});

it("accepts an approximate 3000 m fix at once for nearby gyms", async () => {
  const { location, readPosition } = setUpDevice();
  location.setPermission({ isPrecise: false });
  location.setFirstPosition({ accuracyM: 3000 });

  expect(await readPosition("nearbyGyms")).toMatchObject({ position: { accuracyM: 3000 } });
});

it("returns the most accurate fix 5 s after the first", async () => {
  const { location, readPosition } = setUpDevice();
  location.setFirstPosition({ accuracyM: 900 });
  const reading = readPosition();
  await jest.advanceTimersByTimeAsync(4999);

  for (const accuracyM of [80, 120, null]) location.emitPosition({ accuracyM });
  await jest.advanceTimersByTimeAsync(1);

  expect(await reading).toMatchObject({ position: { accuracyM: 80 } });
});

it.each([101, null])("refuses accuracy %s for a gym's pin", async (accuracyM) => {
  const { location, readPosition } = setUpDevice();
  location.setFirstPosition({ accuracyM });

  const reading = readPosition("gymPin");
  await jest.advanceTimersByTimeAsync(5000);

  expect(await reading).toMatchObject({ reason: "imprecise" });
});

it("ignores a 61 s old fix, and takes a fresh one after 14.9 s", async () => {
  const { clock, location, readPosition } = setUpDevice();
  location.setFirstPosition({ lat: 31, timestampMs: clock.getCurrentTime().getTime() - 61_000 });
  const reading = readPosition();
  await jest.advanceTimersByTimeAsync(14_900);

  location.emitPosition({ lat: 30 });

  expect(await reading).toMatchObject({ position: { lat: 30 } });
});

it("fails and stops the watch after 15 s without a fix", async () => {
  const { location, readPosition } = setUpDevice();
  location.setFirstPosition(null);

  const reading = readPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await reading).toMatchObject({ reason: "unavailable" });
  expect(location.getWatchCount()).toBe(0);
});

it("stops a watch whose fix arrived before it had started", async () => {
  const { location, readPosition } = setUpDevice();

  await readPosition();

  expect(location.getWatchCount()).toBe(0);
});

it("fails at once when the watch cannot start", async () => {
  const { location, readPosition } = setUpDevice();
  location.watchPosition.mockRejectedValue(new Error("Google Play services are missing"));

  expect(await readPosition()).toMatchObject({ reason: "unavailable" });
});

it("starts no watch when it is aborted before the permission is granted", async () => {
  const { location, controller, readPosition } = setUpDevice();

  const reading = readPosition();
  controller.abort();
  await reading;

  expect(location.watchPosition).not.toHaveBeenCalled();
});
