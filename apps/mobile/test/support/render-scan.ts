import { act } from "@testing-library/react-native";
import { createFakeApi } from "../fakes/fake-api";
import { buildGym, buildPage } from "./gym-builders";
import { advanceTimers, renderApp } from "./render-app";
import { buildVisit } from "./review-builders";
import { buildUser } from "./user-builder";

/** Opens Scan visit code for a gym whose server accepts every scan. */
export async function renderScan(options: Parameters<typeof renderApp>[0] = {}) {
  const gym = buildGym({ name: "Nile Boxing Club" });
  const visit = buildVisit(gym);
  const visitEndpoint = `POST /gyms/${gym.id}/visits` as const;
  const api = createFakeApi();
  api.setResponse(`GET /gyms/${gym.id}`, gym);
  api.setResponse("GET /me/visits", buildPage([]));
  api.setHandler(visitEndpoint, () => {
    api.setResponse("GET /me/visits", buildPage([visit]));
    return visit;
  });
  const app = await renderApp({
    api,
    account: buildUser(),
    route: ["ScanVisitCode", { gymId: gym.id }],
    ...options,
  });

  async function scanCode(payload = "current-code") {
    act(() => app.camera.emitScan(payload));
    await advanceTimers();
  }

  return { ...app, gym, visit, visitEndpoint, scanCode };
}
