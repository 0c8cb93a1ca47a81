import { screen } from "@testing-library/react-native";
import type { Gym } from "@/types/api.generated";
import { createFakeApi } from "../fakes/fake-api";
import { renderApp } from "./render-app";

/** Opens Gym detail and waits until `gym` has loaded. */
export async function renderGymDetail(gym: Gym, options: Parameters<typeof renderApp>[0] = {}) {
  const api = options.api ?? createFakeApi();
  api.setResponse(`GET /gyms/${gym.id}`, gym);
  const app = await renderApp({ route: ["GymDetail", { gymId: gym.id }], ...options, api });
  await screen.findByRole("heading", { name: gym.name });
  return app;
}
