import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { nativeDateTimePickers } from "@/adapters/native/native-date-time-pickers";
import { ConfirmationProvider } from "@/components/ui/ConfirmationProvider";
import { ToastProvider } from "@/components/ui/ToastProvider";
import { DependenciesContext } from "@/context/dependencies-context";
import { createI18n } from "@/i18n/create-i18n";
import { createFakeDependencies } from "../../fakes/fake-dependencies";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock("@react-native-community/datetimepicker");
const { DatePicker, TimePicker } = nativeDateTimePickers;
const props = { title: "Start", onSelect: jest.fn(), onDismiss: jest.fn() };

describe("on Android", () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  it("opens the dialog at 18:30 for minute 1110", () => {
    render(<TimePicker {...props} value={1110} />);

    expect(getDialogOptions().value.toTimeString()).toMatch(/^18:30/);
  });

  it.each([
    { time: "00:00", expected: 0 },
    { time: "18:30", expected: 1110 },
    { time: "23:59", expected: 1435 },
  ])("selects minute $expected for $time", ({ time, expected }) => {
    render(<TimePicker {...props} value={600} />);

    getDialogOptions().onValueChange({}, new Date(`2024-01-15T${time}`));

    expect(props.onSelect).toHaveBeenCalledWith(expected);
  });

  it("does not reopen the dialog when the parent renders again", () => {
    render(<TimePicker {...props} value={600} />);

    screen.rerender(<TimePicker {...props} value={600} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(["onDismiss", "onError"])("reports the dialog's %s as a dismissal", (callbackName) => {
    render(<TimePicker {...props} value={600} />);

    getDialogOptions()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it("closes the dialog when it unmounts", () => {
    render(<TimePicker {...props} value={600} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });

  it.each(["00:30", "23:30"])("selects the local calendar date of a result at %s", (time) => {
    render(<DatePicker {...props} value="2027-02-08" />);

    getDialogOptions().onValueChange({}, new Date(`2027-03-09T${time}`));

    expect(props.onSelect).toHaveBeenCalledWith("2027-03-09");
  });
});

describe("on iOS", () => {
  function Providers({ children }: PropsWithChildren) {
    return (
      <DependenciesContext value={createFakeDependencies()}>
        <I18nextProvider i18n={createI18n("en")}>
          <ToastProvider>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </ToastProvider>
        </I18nextProvider>
      </DependenciesContext>
    );
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
  });

  it("selects the spinner's value only on Done", () => {
    render(<TimePicker {...props} value={600} />, { wrapper: Providers });

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      "valueChange",
      {},
      new Date("2024-01-15T18:30"),
    );
    expect(props.onSelect).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(props.onSelect).toHaveBeenCalledWith(1110);
  });

  it("selects minimumDate when the value is earlier and the spinner is untouched", () => {
    render(<DatePicker {...props} value="2027-02-01" minimumDate="2027-02-08" />, {
      wrapper: Providers,
    });

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(props.onSelect).toHaveBeenCalledWith("2027-02-08");
  });
});
