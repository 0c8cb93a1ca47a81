import { screen } from "@testing-library/react-native";
import type { ScheduledClass } from "@/types/api.generated";
import { createFakeApi } from "../../fakes/fake-api";
import { buildPage } from "../../support/gym-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { buildScheduledClass } from "../../support/scheduled-class-builder";

const RUNNING_CLASS = buildScheduledClass({ startMin: 1080, endMin: 1170 });
const UPCOMING_CLASS = buildScheduledClass({ startMin: 1200, endMin: 1260 });

/** Opens Now at 18:45. */
async function renderNow(running: ScheduledClass[], upcoming: ScheduledClass[] = []) {
  const api = createFakeApi();
  api.setHandler("GET /class-sessions", ({ query }) =>
    buildPage(query.has("startsInWindow") ? upcoming : running),
  );
  const app = await renderApp({ api, route: ["Tabs", { screen: "Now" }] });
  await advanceTimers(100);
  return app;
}

it("shows the time left of a running class", async () => {
  await renderNow([RUNNING_CLASS]);

  expect(await screen.findByText("45 min left")).toBeOnTheScreen();
});

it("lists the next two hours also when nothing is running", async () => {
  await renderNow([], [UPCOMING_CLASS]);

  expect(await screen.findByText("In 1 h 15 min")).toBeOnTheScreen();
  expect(screen.getByText("Nothing running right now.")).toBeOnTheScreen();
});

it("moves a fetched class to the running ones at its start while offline", async () => {
  const { api, clock } = await renderNow([], [UPCOMING_CLASS]);
  await screen.findByText("In 1 h 15 min");
  api.setReachable(false);

  clock.setCurrentTime("2027-01-11T18:00:00Z");
  await advanceTimers(5 * 60_000);

  expect(screen.getByText("1 h left")).toBeOnTheScreen();
});

it("shows the offline state once the fetched six hours have ended", async () => {
  const { api, clock } = await renderNow([RUNNING_CLASS]);
  await screen.findByText("45 min left");
  api.setReachable(false);

  clock.setCurrentTime("2027-01-11T22:45:00Z");
  await advanceTimers(5 * 60_000);

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
});
