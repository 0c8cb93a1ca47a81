import { act, screen } from "@testing-library/react-native";
import { GymCover } from "@/components/gym/GymCover";
import { IconButton } from "@/components/ui/IconButton";
import { buildErrorResponse } from "../../fakes/fake-api";
import { buildGym, buildPage } from "../../support/gym-builders";
import { renderApp } from "../../support/render-app";
import { createSignInApi, NEW_TOKEN, submitEmailAndCode } from "../../support/sign-in-steps";
import { fillField, pressControl } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

const gym = buildGym({ name: "Nile Boxing" });
const otherGym = buildGym({ name: "Delta MMA" });
const SAVE_ENDPOINT = `PUT /me/saved-gyms/${gym.id}` as const;
const SAVE_LABEL = "Save Nile Boxing";
const REMOVE_LABEL = "Remove Nile Boxing from Saved";

function renderExplore({ account = buildUser(), isSignedIn = true, isSaved = false } = {}) {
  const api = createSignInApi(account);
  function setSavedGyms(gyms: (typeof gym)[]) {
    api.setResponse("GET /me/saved-gyms", buildPage(gyms));
    api.setResponse("GET /me/saved-gym-ids", { gymIds: gyms.map(({ id }) => id) });
    return null;
  }
  setSavedGyms(isSaved ? [gym] : []);
  api.setResponse("GET /gyms", buildPage([gym, otherGym]));
  api.setHandler(SAVE_ENDPOINT, () => setSavedGyms([gym]));
  api.setHandler(`DELETE /me/saved-gyms/${gym.id}`, () => setSavedGyms([]));
  return renderApp({ api, account: isSignedIn ? account : undefined });
}

describe("Save", () => {
  it("shows the gym as saved before the server answers", async () => {
    const { api } = await renderExplore();
    api.withholdResponse(SAVE_ENDPOINT);

    await pressControl(SAVE_LABEL);

    expect(screen.getByRole("button", { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it("shows the gym as not saved after a failure", async () => {
    const { api } = await renderExplore();
    api.setResponse(SAVE_ENDPOINT, buildErrorResponse(500, { code: "internal_error" }));

    await pressControl(SAVE_LABEL);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: SAVE_LABEL })).toBeOnTheScreen();
  });

  it("renders neither a card nor another gym's button again", async () => {
    // An element gets a new props object whenever its parent renders.
    function getUnrelatedProps() {
      const otherButtons = screen
        .UNSAFE_getAllByType(IconButton)
        .filter(({ props }) => props.label === "Save Delta MMA");
      return [...screen.UNSAFE_getAllByType(GymCover), ...otherButtons].map(({ props }) => props);
    }
    await renderExplore();
    await screen.findByRole("button", { name: SAVE_LABEL });
    const propsBefore = getUnrelatedProps();

    await pressControl(SAVE_LABEL);
    await screen.findByRole("button", { name: REMOVE_LABEL });

    expect(getUnrelatedProps().map((props) => propsBefore.includes(props))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it("is cancelled when Sign in is closed", async () => {
    const { api, tokenStorage } = await renderExplore({ isSignedIn: false });
    await pressControl(SAVE_LABEL);
    await pressControl("Close");

    await pressControl("Saved", "tab");
    await pressControl("Sign in");
    await submitEmailAndCode();

    expect(await tokenStorage.getToken()).toBe(NEW_TOKEN);
    expect(api.getRequests(SAVE_ENDPOINT)).toEqual([]);
  });

  it("completes after a signed-in user without a display name has given one", async () => {
    await renderExplore({ account: buildUser({ displayName: null }) });
    await pressControl(SAVE_LABEL);

    await fillField("Display name", "Salma");
    await pressControl("Continue");

    expect(await screen.findByRole("button", { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it("is sent again with the new token after a 401 and a sign-in", async () => {
    const { api } = await renderExplore();
    api.setResponse(SAVE_ENDPOINT, buildErrorResponse(401, { code: "unauthorized" }));
    await pressControl(SAVE_LABEL);
    api.setResponse(SAVE_ENDPOINT, null);

    await submitEmailAndCode();

    expect(api.getRequests(SAVE_ENDPOINT)[1]?.authorization).toBe(`Bearer ${NEW_TOKEN}`);
  });
});

describe("the Saved tab", () => {
  it("shows the empty state after the last gym is removed", async () => {
    await renderExplore({ isSaved: true });
    await pressControl("Saved", "tab");

    await pressControl(REMOVE_LABEL);

    expect(await screen.findByText("Save gyms to find them here.")).toBeOnTheScreen();
  });

  it("lists the saved gyms when it is first opened offline", async () => {
    const { api, connectivity } = await renderExplore({ isSaved: true });
    await screen.findByRole("button", { name: REMOVE_LABEL });
    api.setReachable(false);
    act(() => connectivity.setConnected(false));

    await pressControl("Saved", "tab");

    expect(await screen.findByText("Nile Boxing")).toBeOnTheScreen();
    expect(screen.queryByText("Delta MMA")).toBeNull();
  });
});
