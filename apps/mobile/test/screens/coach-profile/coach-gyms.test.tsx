import { screen } from "@testing-library/react-native";
import type { ClaimableCoach, LinkedGym } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import {
  buildClaimableCoach,
  buildCoachProfile,
  buildLinkedGym,
} from "../../support/coach-profile-builders";
import { buildGym, buildPage } from "../../support/gym-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { pressButtons } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

describe("a gym on the coach's profile", () => {
  async function openGymMenu(gym: LinkedGym) {
    const api = createFakeApi();
    api.setResponse("GET /me/coach-profile", buildCoachProfile({ gyms: [gym] }));
    await renderApp({ api, account: buildUser(), route: ["CoachProfile"] });
    await pressButtons(`Options for ${gym.name}`);
    return api;
  }

  it("warns that 3 classes lose their coach before leaving", async () => {
    await openGymMenu(buildLinkedGym({ classCount: 3 }));

    await pressButtons("Leave gym");

    expect(screen.getByText(/^3 classes stay in the timetable without a coach/)).toBeOnTheScreen();
  });

  it("shows the active link when the owner accepted just before the withdrawal", async () => {
    const gym = buildLinkedGym({ status: "invited" });
    const api = await openGymMenu(gym);
    api.setResponse(
      "GET /me/coach-profile",
      buildCoachProfile({ gyms: [{ ...gym, status: "active" }] }),
    );
    api.setResponse(
      `DELETE /me/coach-profile/invitations/${gym.id}`,
      buildErrorResponse(404, { code: "invitation_not_found" }),
    );

    await pressButtons("Withdraw invitation", "Withdraw");

    expect(await screen.findByText("Coaching here")).toBeOnTheScreen();
  });

  it("offers no page for a gym that is not public", async () => {
    await openGymMenu(buildLinkedGym({ isPublic: false }));

    expect(screen.getByRole("button", { name: "Leave gym" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "View gym" })).not.toBeOnTheScreen();
  });
});

describe("joining a gym", () => {
  const gym = buildGym({ name: "Nile Boxing Club" });
  const invitationEndpoint = `PUT /me/coach-profile/invitations/${gym.id}` as const;
  const claimableEndpoint = `GET /gyms/${gym.id}/claimable-coaches` as const;

  function renderSearch(claimableCoaches: ClaimableCoach[] = []) {
    const api = createFakeApi();
    api.setResponse("GET /me/coach-profile", buildCoachProfile());
    api.setResponse("GET /gyms", buildPage([gym]));
    api.setResponse(claimableEndpoint, buildPage(claimableCoaches));
    api.setResponse(invitationEndpoint, buildCoachProfile());
    return renderApp({ api, account: buildUser(), route: ["CoachGymSearch"] });
  }

  async function renderSelectedClaim() {
    const app = await renderSearch([buildClaimableCoach()]);
    await pressButtons(/^Nile Boxing Club/);
    const claimCheckbox = await screen.findByRole("checkbox", { name: /^This is me/ });
    await app.user.press(claimCheckbox);
    return { ...app, claimCheckbox };
  }

  it("searches once for 4 typed letters", async () => {
    const { api, user } = await renderSearch();

    await user.type(screen.getByLabelText("Gym name"), "nile");
    await advanceTimers(250);

    const queries = api.getRequests("GET /gyms").flatMap(({ query }) => query.getAll("query"));
    expect(queries).toEqual(["nile"]);
  });

  it("sends no claim after a second press on This is me", async () => {
    const { api, user, claimCheckbox } = await renderSelectedClaim();

    await user.press(claimCheckbox);
    await pressButtons("Send invitation");

    expect(api.getRequests(invitationEndpoint)).toMatchObject([{ body: { claimedCoachId: null } }]);
  });

  it("drops a claim of a coach whom the owner has removed meanwhile", async () => {
    const { api } = await renderSelectedClaim();
    api.setResponse(claimableEndpoint, buildPage([]));
    api.setResponse(invitationEndpoint, buildErrorResponse(422, { code: "coach_not_claimable" }));

    await pressButtons("Send invitation", "Send invitation");

    expect(api.getRequests(invitationEndpoint)[1]?.body).toEqual({ claimedCoachId: null });
  });
});
