import { screen } from "@testing-library/react-native";
import { createFakeApi } from "./fakes/fake-api";
import { createFakeLocalization } from "./fakes/fake-localization";
import { createFakeStorage } from "./fakes/fake-storage";
import { buildGym, buildPage } from "./support/gym-builders";
import { advanceTimers, renderApp } from "./support/render-app";

it("starts in Arabic on an Arabic phone", async () => {
  await renderApp({ localization: createFakeLocalization("ar") });

  expect(screen.getByRole("heading", { name: "اختر صالتك" })).toBeOnTheScreen();
});

it("stores Arabic before it asks for the right-to-left layout", async () => {
  const { user, storage, localization } = await renderApp({
    route: ["Tabs", { screen: "Account" }],
  });
  const preferencesByDirection = new Map();
  localization.applyLayoutDirection.mockImplementation(async (direction) => {
    preferencesByDirection.set(direction, storage.items.get("gawla.preferences"));
  });

  await user.press(screen.getByRole("radio", { name: "العربية" }));

  expect(preferencesByDirection.get("rtl")).toContain('"language":"ar"');
});

it.each(["gawla.preferences", "gawla.filters", "gawla.queryCache"])(
  "starts when the stored entry %s is not JSON",
  async (key) => {
    jest.spyOn(console, "error").mockImplementation();
    jest.spyOn(console, "warn").mockImplementation();

    await renderApp({ storage: createFakeStorage({ [key]: "{" }) });

    expect(screen.getByRole("heading", { name: "Find your gym" })).toBeOnTheScreen();
  },
);

it("loads the list by itself when an unreachable server is back", async () => {
  const api = createFakeApi();
  api.setResponse("GET /gyms", buildPage([buildGym({ name: "Nile Boxing Club" })]));
  api.setReachable(false);
  await renderApp({ api });
  await screen.findByText("No connection");

  api.setReachable(true);
  await advanceTimers(5000);

  expect(await screen.findByText("Nile Boxing Club")).toBeOnTheScreen();
});

it("offers to start again when a screen throws while rendering", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const api = createFakeApi();
  api.setResponse("GET /gyms", buildPage([{ id: "gym-without-fields" }]));

  await renderApp({ api });

  expect(await screen.findByRole("button", { name: "Start again" })).toBeOnTheScreen();
});
