import { act, screen } from "@testing-library/react-native";
import type { GymListItem } from "@/types/api.generated";
import { createFakeApi } from "../../fakes/fake-api";
import { createFakeMaps } from "../../fakes/fake-maps";
import { buildClassSession, buildGym, buildPage, TUESDAY } from "../../support/gym-builders";
import { createFakeHardwareBack } from "../../support/hardware-back";
import { advanceTimers, renderApp } from "../../support/render-app";
import { pressButtons } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

async function renderExplore(gym: GymListItem = buildGym(), options = {}) {
  const api = createFakeApi();
  api.setResponse("GET /gyms", buildPage([gym]));
  const app = await renderApp({ api, ...options });
  await screen.findByText(gym.name);
  return app;
}

function getGymCard() {
  return screen.getByRole("button", { name: "Nile Boxing Club" });
}

function buildGymMatchingOnTuesday() {
  const tuesdayClass = buildClassSession({ title: "Sparring", dayOfWeek: TUESDAY });
  const classSessions = [buildClassSession(), tuesdayClass];
  return buildGym({ classSessions, matchingClassSessionIds: [tuesdayClass.id] });
}

describe("a card", () => {
  it("shows the running class", async () => {
    await renderExplore(buildGym({ classSessions: [buildClassSession({ title: "Pad work" })] }));

    expect(getGymCard()).toHaveTextContent(/Pad work.*until 7:30\sPM/);
  });

  it("shows the class that matched instead of the running one", async () => {
    await renderExplore(buildGymMatchingOnTuesday());

    expect(getGymCard()).toHaveTextContent(/Sparring.*Tomorrow, 6:00\sPM/);
  });

  it("opens the timetable on the day of the class that matched", async () => {
    const { user } = await renderExplore(buildGymMatchingOnTuesday());

    await user.press(screen.getByText("Nile Boxing Club"));

    expect(await screen.findByRole("radio", { name: "Tuesday" })).toBeChecked();
  });
});

describe("a changed search", () => {
  it("sends one request for a word that is typed without a pause", async () => {
    const { user, api } = await renderExplore();

    await user.type(screen.getByLabelText("Gym or coach name"), " nile ");
    await advanceTimers(300);

    expect(api.getRequests("GET /gyms").map(({ query }) => query.get("query"))).toEqual([
      null,
      "nile",
    ]);
  });

  it("keeps the previous results on screen while it loads", async () => {
    const { user, api } = await renderExplore();
    api.withholdResponse("GET /gyms");

    await user.type(screen.getByLabelText("Gym or coach name"), "zamalek");
    await advanceTimers(1000);

    expect(screen.getByText("Nile Boxing Club")).toBeOnTheScreen();
  });

  it("shows the offline state, not the previous list, without a connection", async () => {
    const { user, api, connectivity } = await renderExplore();
    api.setReachable(false);
    act(() => connectivity.setConnected(false));

    await user.press(screen.getByRole("checkbox", { name: "MMA" }));

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.queryByText("Nile Boxing Club")).toBeNull();
  });
});

describe("Near me", () => {
  it("sends the position rounded to three decimals", async () => {
    const { user, api, location } = await renderExplore();
    location.setFirstPosition({ lat: 30.04449, lng: 31.23571, accuracyM: 20 });

    await user.press(screen.getByRole("checkbox", { name: "Near me" }));
    await screen.findByText(/Nearest first/);

    expect(api.getRequests("GET /gyms").pop()?.query.toString()).toBe("lat=30.044&lng=31.236");
  });

  it("offers Settings when the permission is denied", async () => {
    const { user, location, links } = await renderExplore();
    location.setPermission({ status: "denied" });

    await user.press(screen.getByRole("checkbox", { name: "Near me" }));
    await user.press(await screen.findByRole("button", { name: "Settings" }));

    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });
});

it("shows the class that matched on the card of a map pin", async () => {
  const gym = buildGymMatchingOnTuesday();
  const { api } = await renderExplore(gym);
  api.setResponse("GET /gym-markers", buildPage([{ id: gym.id, lat: gym.lat, lng: gym.lng }]));

  await pressButtons("Map", "1 gym");

  expect(await screen.findByText("Sparring")).toBeOnTheScreen();
});

it("returns from the map to the list on Android's back button", async () => {
  const pressBack = createFakeHardwareBack();
  await renderExplore();
  await pressButtons("Map");

  await pressBack();

  expect(await screen.findByRole("button", { name: "Map" })).toBeOnTheScreen();
});

it("explains a missing map when the build has no map key", async () => {
  const { user } = await renderExplore(buildGym(), { maps: createFakeMaps({ hasMapKey: false }) });

  await user.press(screen.getByRole("button", { name: "Map" }));

  expect(await screen.findByText("The map isn’t available")).toBeOnTheScreen();
});

it("shows cached gyms on a warm start before any response", async () => {
  const { api, storage } = await renderExplore();
  await advanceTimers(2000);
  screen.unmount();
  api.withholdResponse("GET /gyms");

  await renderApp({ api, storage });

  expect(screen.getByText("Nile Boxing Club")).toBeOnTheScreen();
});

// A component that renders again passes a new props object to its host views.
describe("a card does not render again", () => {
  const getNameProps = () => screen.getByText("Nile Boxing Club").props;

  it("on the minute tick", async () => {
    const { clock } = await renderExplore();
    const previousProps = getNameProps();

    clock.setCurrentTime("2027-01-11T16:46:00Z");
    await advanceTimers(60_000);

    expect(getNameProps()).toBe(previousProps);
  });

  it("on a keystroke in the search", async () => {
    const { user } = await renderExplore();
    const previousProps = getNameProps();

    await user.type(screen.getByLabelText("Gym or coach name"), "n");

    expect(getNameProps()).toBe(previousProps);
  });

  it("when its gym is saved", async () => {
    const gym = buildGym();
    const { user, api } = await renderExplore(gym, { account: buildUser() });
    api.withholdResponse(`PUT /me/saved-gyms/${gym.id}`);
    const previousProps = getNameProps();

    await user.press(screen.getByRole("button", { name: "Save Nile Boxing Club" }));
    await screen.findByRole("button", { name: "Remove Nile Boxing Club from Saved" });

    expect(getNameProps()).toBe(previousProps);
  });
});
