import type { AppDependencies } from "@/adapters/app-dependencies";
import { nativeHardwareBack } from "@/adapters/native/native-hardware-back";
import { createFakeCamera } from "./fake-camera";
import { createFakeClock } from "./fake-clock";
import { createFakeConnectivity } from "./fake-connectivity";
import { createFakeDateTimePickers } from "./fake-date-time-pickers";
import { createFakeLinks } from "./fake-links";
import { createFakeLocalization } from "./fake-localization";
import { createFakeLocation } from "./fake-location";
import { createFakeMaps } from "./fake-maps";
import { createFakePhotoPicker } from "./fake-photo-picker";
import { createFakeStorage, createFakeTokenStorage } from "./fake-storage";

export type FakeDependencies = ReturnType<typeof createDefaultFakes>;

const rejectRequest: AppDependencies["fetch"] = async (request) => {
  throw new Error(`No fetch was passed to handle ${request.method} ${request.url}.`);
};

function createDefaultFakes(clock = createFakeClock()) {
  return {
    apiBaseUrl: "https://api.gawla.test",
    fetch: rejectRequest,
    camera: createFakeCamera(),
    clock,
    connectivity: createFakeConnectivity(),
    dateTimePickers: createFakeDateTimePickers(),
    haptics: { playSelection: jest.fn(), playOutcome: jest.fn() },
    // The navigator listens to BackHandler too, so tests press the button there.
    hardwareBack: nativeHardwareBack,
    links: createFakeLinks(),
    localization: createFakeLocalization(),
    location: createFakeLocation(clock),
    maps: createFakeMaps(),
    photoPicker: createFakePhotoPicker(),
    printer: {
      printHtml: jest.fn(async (_html: string) => {}),
      shareHtmlAsPdf: jest.fn(async (_html: string) => {}),
    },
    sharing: { shareText: jest.fn(async (_text: string) => {}) },
    splashScreen: { hide: jest.fn() },
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies AppDependencies;
}

/** By default: an English phone that is online and signed out, with every permission granted. */
export function createFakeDependencies(
  overrides: Partial<FakeDependencies> = {},
): FakeDependencies {
  return { ...createDefaultFakes(overrides.clock), ...overrides };
}
