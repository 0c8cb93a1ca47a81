import { act, screen } from "@testing-library/react-native";
import { createFakeApi, type FakeApi } from "../../fakes/fake-api";
import { createFakeClock } from "../../fakes/fake-clock";
import { createFakeLinks } from "../../fakes/fake-links";
import { buildGym } from "../../support/gym-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { renderGymDetail } from "../../support/render-gym-detail";

const gym = buildGym({ whatsapp: "+201012345678", lat: 30.04, lng: 31.2 });

async function listEvents(api: FakeApi) {
  await advanceTimers();
  return api.getRequests(`POST /gyms/${gym.id}/events`).map(({ body }) => body);
}

describe("events", () => {
  it.each([
    ["WhatsApp", "whatsapp"],
    ["Directions", "directions"],
  ])("sends one event when %s is pressed", async (buttonName, kind) => {
    const { user, api } = await renderGymDetail(gym);

    await user.press(screen.getByRole("button", { name: buttonName }));

    expect(await listEvents(api)).toEqual([{ kind: "view" }, { kind }]);
  });

  it.each([
    ["23:59 on the same Cairo day", "2027-01-11T21:59:00Z", []],
    ["00:00 on the next Cairo day", "2027-01-11T22:00:00Z", [{ kind: "view" }]],
  ])("after a restart at %s (%s) sends %j", async (_description, time, expectedEvents) => {
    const { storage } = await renderGymDetail(gym);
    await advanceTimers();
    screen.unmount();

    const { api } = await renderGymDetail(gym, { storage, clock: createFakeClock(time) });

    expect(await listEvents(api)).toEqual(expectedEvents);
  });
});

describe("links", () => {
  it("opens the route to the gym's coordinates", async () => {
    const { user, links } = await renderGymDetail(gym);

    await user.press(screen.getByRole("button", { name: "Directions" }));

    expect(links.openUrl).toHaveBeenCalledWith(
      "https://www.google.com/maps/dir/?api=1&destination=30.04%2C31.2",
    );
  });

  it("says so when no app opens the chat", async () => {
    const { user, links } = await renderGymDetail(gym);
    links.openUrl.mockRejectedValue(new Error("no handler"));

    await user.press(screen.getByRole("button", { name: "WhatsApp" }));

    expect(await screen.findByText("No app on this phone can open that link.")).toBeOnTheScreen();
  });

  it("shares the gym's web page", async () => {
    const { user, sharing } = await renderGymDetail(gym);

    await user.press(screen.getByRole("button", { name: "Share" }));

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`https://api.gawla.test/share/gyms/${gym.id}?lang=en`),
    );
  });

  it("opens a gym from a link that arrives while the app runs", async () => {
    const api = createFakeApi();
    api.setResponse(`GET /gyms/${gym.id}`, gym);
    const { links } = await renderApp({ api });

    act(() => links.emitUrl(`gawla://gyms/${gym.id}`));

    expect(await screen.findByRole("heading", { name: gym.name })).toBeOnTheScreen();
  });

  it("returns to Explore from a gym whose link started the app", async () => {
    const links = createFakeLinks({ initialUrl: `gawla://gyms/${gym.id}` });
    const { user } = await renderGymDetail(gym, { links, route: undefined });

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("heading", { name: "Find your gym" })).toBeOnTheScreen();
  });
});
