import { screen, userEvent } from "@testing-library/react-native";
import { advanceTimers } from "./render-app";

/** Presses each button in turn, once it is on the screen. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole("button", { name }));
    await advanceTimers();
  }
}
