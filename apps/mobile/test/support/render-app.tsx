import { act, render, screen, userEvent } from "@testing-library/react-native";
import { App } from "@/App";
import type { StackRoutes } from "@/navigation/routes";
import { TabNavigator } from "@/navigation/TabNavigator";
import type { User } from "@/types/api.generated";
import { createFakeApi, type FakeApi } from "../fakes/fake-api";
import { createFakeDependencies, type FakeDependencies } from "../fakes/fake-dependencies";

type Route = { [Name in keyof StackRoutes]: [Name, StackRoutes[Name]?] }[keyof StackRoutes];

interface RenderOptions extends Partial<FakeDependencies> {
  api?: FakeApi;
  /** Starts signed in as this user. */
  account?: User;
  /** A screen to open over Explore. */
  route?: Route;
}

beforeEach(() => {
  // Reading a response's body needs the real microtask and immediate queues.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Advances the fake timers, and lets requests and renders finish. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real app on fake adapters and a fake API. */
export async function renderApp({
  api = createFakeApi(),
  account,
  route,
  ...overrides
}: RenderOptions = {}) {
  const dependencies = createFakeDependencies({ fetch: api.fetch, ...overrides });
  if (account) {
    api.setResponse("GET /me", account);
    await dependencies.tokenStorage.setToken("test-token");
  }

  render(<App dependencies={dependencies} />);
  await advanceTimers();
  await advanceTimers();
  if (route) {
    act(() => screen.UNSAFE_getByType(TabNavigator).props.navigation.navigate(...route));
    await advanceTimers();
  }
  return { ...dependencies, api, user: userEvent.setup() };
}
