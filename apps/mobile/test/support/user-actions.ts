import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { advanceTimers } from "./render-app";

/** Presses each button in turn, once it is on the screen. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole("button", { name }));
    await advanceTimers();
  }
}

export async function pressControl(
  name: string | RegExp,
  role: "button" | "tab" | "link" | "radio" | "checkbox" = "button",
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
