import { screen } from "@testing-library/react-native";
import type { GymCoach } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { buildClaimableCoach, buildGymCoach } from "../../support/coach-profile-builders";
import { buildGym, buildPage, MONDAY } from "../../support/gym-builders";
import { renderApp } from "../../support/render-app";
import { pressButtons } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

const gymId = buildGym().id;

async function renderGymCoach(overrides: Partial<GymCoach> = {}) {
  const coach = buildGymCoach({ name: "Karim Adel", ...overrides });
  const api = createFakeApi();
  api.setResponse(`GET /gyms/${gymId}/coaches`, buildPage([coach]));
  const app = await renderApp({ api, account: buildUser(), route: ["GymCoaches", { gymId }] });
  return { ...app, coachPath: `/gyms/${gymId}/coaches/${coach.id}` as const };
}

describe("an invitation with a claim", () => {
  const claimedCoach = buildClaimableCoach();

  it.each([
    ["Accept and merge", claimedCoach.id],
    ["Accept, keep both", null],
  ])("sends the owner's choice for %s", async (buttonName, claimedCoachId) => {
    const { api, coachPath } = await renderGymCoach({ status: "invited", claimedCoach });
    api.setResponse(`POST ${coachPath}/accept`, null);

    await pressButtons("Accept Karim Adel", buttonName);

    expect(api.getRequests(`POST ${coachPath}/accept`)).toMatchObject([
      { body: { claimedCoachId } },
    ]);
  });

  it("names the two overlapping classes of a refused merge", async () => {
    const { api, coachPath } = await renderGymCoach({ claimedCoach });
    const params = {
      timetableKind: "regular",
      dayOfWeek: MONDAY,
      title: "Pads",
      startMin: 1080,
      otherTitle: "Sparring",
      otherStartMin: 1110,
    };
    api.setResponse(
      `POST ${coachPath}/accept`,
      buildErrorResponse(409, { code: "coach_merge_overlap", params }),
    );

    await pressButtons("Accept Karim Adel", "Accept and merge");

    expect(
      await screen.findByText(/^On Monday, “Pads” at 6:00 PM overlaps “Sparring” at 6:30 PM/),
    ).toBeOnTheScreen();
  });
});

it("declines an invitation after the confirmation", async () => {
  const { api, coachPath } = await renderGymCoach({ status: "invited" });
  api.setResponse(`POST ${coachPath}/decline`, null);

  await pressButtons("Decline Karim Adel", "Decline invitation");

  expect(await screen.findByText("Invitation declined")).toBeOnTheScreen();
});

it.each([
  [false, /^1 class stays in the timetable without a coach.*ratings are deleted/],
  [true, /^1 class stays in the timetable without a coach.*keep their profile and ratings/],
])("says what a removal does when hasAccount is %s", async (hasAccount, expectedMessage) => {
  await renderGymCoach({ hasAccount, classCount: 1 });

  await pressButtons("Options for Karim Adel", "Remove from gym");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("keeps the coach when the removal is cancelled", async () => {
  const { api, coachPath } = await renderGymCoach();

  await pressButtons("Options for Karim Adel", "Remove from gym", "Cancel");

  expect(api.getRequests(`DELETE ${coachPath}`)).toHaveLength(0);
});

it("keeps the typed name and shows why the server refused it", async () => {
  const { api, user } = await renderGymCoach();
  const fieldErrors = [{ field: "name", code: "coach_name_taken" }];
  api.setResponse(
    `POST /gyms/${gymId}/coaches`,
    buildErrorResponse(422, { code: "validation_failed", fieldErrors }),
  );
  await pressButtons("Add a coach");
  await user.paste(screen.getByLabelText("Coach’s name"), "Karim Adel");

  await pressButtons("Add coach");

  expect(await screen.findByText(/already has a coach with this name/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Coach’s name")).toHaveDisplayValue("Karim Adel");
});
