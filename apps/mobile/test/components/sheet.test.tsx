import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { createFakeHardwareBack } from "../support/hardware-back";
import { advanceTimers, renderApp } from "../support/render-app";
import { createSignInApi } from "../support/sign-in-steps";
import { fillField, pressControl } from "../support/user-actions";
import { buildUser } from "../support/user-builder";

const ANIMATED_REACTION_DELAY_MS = 50;

async function openDeletionSheet({ keyboardHeight = 0 } = {}) {
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
  const account = buildUser();
  const api = createSignInApi(account);
  api.withholdResponse("DELETE /me");
  await renderApp({ api, account });
  await pressControl("Account", "tab");
  await pressControl("Delete account");
  return screen.UNSAFE_getByType(BottomSheetModal);
}

it("closes on Android's back button", async () => {
  const pressBack = createFakeHardwareBack();
  await openDeletionSheet();

  await pressBack();

  expect(screen.UNSAFE_queryByType(BottomSheetModal)).toBeNull();
});

it("stays open on Close while its form's request is pending", async () => {
  await openDeletionSheet();
  await fillField("Type DELETE to confirm", "DELETE");
  await pressControl("Delete my account");

  await pressControl("Close");

  expect(screen.getByLabelText("Type DELETE to confirm")).toBeOnTheScreen();
});

it.each([
  { isClosed: true, dismissalCount: 1 },
  { isClosed: false, dismissalCount: 0 },
])(
  "is dismissed $dismissalCount times when its opening animation starts with isClosed $isClosed",
  async ({ isClosed, dismissalCount }) => {
    const { instance, props } = await openDeletionSheet();
    const dismiss = jest.spyOn(instance, "dismiss");
    if (isClosed) await pressControl("Close");

    props.onAnimate(-1, 0);

    expect(dismiss).toHaveBeenCalledTimes(dismissalCount);
  },
);

// The library's Jest mock reports every sheet at position 0, the top.
it.each([
  { keyboardHeight: 300, scrollCount: 1 },
  { keyboardHeight: 0, scrollCount: 0 },
])(
  "scrolls to its end $scrollCount times at the top with keyboardHeight $keyboardHeight",
  async ({ keyboardHeight, scrollCount }) => {
    const scrollView = (await openDeletionSheet({ keyboardHeight })).findByType(ScrollView);

    fireEvent(scrollView, "contentSizeChange", 320, 900);
    await advanceTimers(ANIMATED_REACTION_DELAY_MS);

    expect(scrollView.instance.scrollToEnd).toHaveBeenCalledTimes(scrollCount);
  },
);

it("hides an earlier toast when it opens", async () => {
  const account = buildUser();
  await renderApp({ api: createSignInApi(account), account });
  await pressControl("Account", "tab");
  await pressControl("Edit name");
  await fillField("Display name", "Salma Adel");
  await pressControl("Save");
  const toast = await screen.findByText("Name saved");

  await pressControl("Delete account");

  expect(toast).not.toBeOnTheScreen();
});
