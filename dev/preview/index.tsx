import "@expo/metro-runtime";
import "./src/shell/shell.css";
import { registerRootComponent } from "expo";
import { fakeDevice } from "./src/device/fake-device";
import { DesktopPage } from "./src/shell/DesktopPage";
import { emulatePhoneScrolling } from "./src/shell/phone-scrolling";
import { PhonePage } from "./src/shell/PhonePage";

const MIN_DESKTOP_WIDTH = 800;

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(DesktopPage);
} else {
  window.fakeDevice = fakeDevice;
  emulatePhoneScrolling();
  registerRootComponent(PhonePage);
}
