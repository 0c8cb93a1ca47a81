import type { Camera } from "./camera";
import type { Clock } from "./clock";
import type { Connectivity } from "./connectivity";
import type { DateTimePickers } from "./date-time-pickers";
import type { Haptics } from "./haptics";
import type { HardwareBack } from "./hardware-back";
import type { Links } from "./links";
import type { Localization } from "./localization";
import type { LocationProvider } from "./location-provider";
import type { Maps } from "./maps";
import type { PhotoPicker } from "./photo-picker";
import type { Printer } from "./printer";
import type { Sharing } from "./sharing";
import type { SplashScreen } from "./splash-screen";
import type { KeyValueStorage, TokenStorage } from "./storage";

/** Everything that differs between devices. An entry point passes it to `App`. */
export interface AppDependencies {
  apiBaseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePickers: DateTimePickers;
  haptics: Haptics;
  hardwareBack: HardwareBack;
  links: Links;
  localization: Localization;
  location: LocationProvider;
  maps: Maps;
  photoPicker: PhotoPicker;
  printer: Printer;
  sharing: Sharing;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
