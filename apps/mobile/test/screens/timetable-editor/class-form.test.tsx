import { screen } from "@testing-library/react-native";
import { buildErrorResponse } from "../../fakes/fake-api";
import { buildClassSession, MONDAY, TUESDAY } from "../../support/gym-builders";
import { buildListing } from "../../support/listing-builders";
import { renderTimetableEditor } from "../../support/render-timetable-editor";
import { pressButtons } from "../../support/user-actions";

/** The form starts on Monday from 18:00 to 19:00. */
async function renderNewClass() {
  const editor = await renderTimetableEditor();
  await pressButtons("Add class");
  await editor.user.paste(screen.getByLabelText("Title"), "Sparring");
  await editor.user.press(screen.getByRole("checkbox", { name: "Tuesday" }));
  return { ...editor, endpoint: `POST ${editor.gymPath}/class-sessions` as const };
}

describe("adding a class", () => {
  it("moves the end along with the start", async () => {
    const { pickValue } = await renderNewClass();

    await pickValue("Start", 1230);

    expect(screen.getByRole("button", { name: "End: 9:30 PM" })).toBeOnTheScreen();
  });

  it("keeps a chosen end when the start changes", async () => {
    const { pickValue } = await renderNewClass();
    await pickValue("End", 1200);

    await pickValue("Start", 1020);

    expect(screen.getByRole("button", { name: "End: 8:00 PM" })).toBeOnTheScreen();
  });

  it("sends an end of midnight as 1440", async () => {
    const { api, endpoint, pickValue } = await renderNewClass();
    await pickValue("End", 0);

    await pressButtons("Add 2 classes");

    expect(api.getRequests(endpoint)).toMatchObject([{ body: { endMin: 1440 } }]);
  });

  it("starts the next class with the last one's values", async () => {
    await renderNewClass();

    await pressButtons("Add 2 classes", "Add class");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sparring");
    expect(screen.getByRole("checkbox", { name: "Tuesday" })).toBeChecked();
  });

  it("names the other class of a coach overlap", async () => {
    const { api, endpoint } = await renderNewClass();
    const params = { title: "Pad work", dayOfWeek: TUESDAY, startMin: 1110, endMin: 1200 };
    api.setResponse(endpoint, buildErrorResponse(409, { code: "coach_overlap", params }));

    await pressButtons("Add 2 classes");

    expect(await screen.findByText("Pad work · Tuesday · 6:30 – 8:00 PM")).toBeOnTheScreen();
  });

  it("keeps what was typed when saving fails offline", async () => {
    const { api } = await renderNewClass();
    api.setReachable(false);

    await pressButtons("Add 2 classes");

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sparring");
  });

  it("names the timetable's version when it retries an unanswered request", async () => {
    const { api, endpoint } = await renderNewClass();
    api.setReachable(false);
    await pressButtons("Add 2 classes");
    api.setReachable(true);

    await pressButtons("Add 2 classes");

    const { timetableConfirmedAt } = buildListing();
    expect(api.getRequests(endpoint)).toMatchObject([{ body: { timetableConfirmedAt } }]);
  });

  it("asks before closing a changed form", async () => {
    await renderNewClass();

    await pressButtons("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a saved class", () => {
  const mondayClass = buildClassSession({ dayOfWeek: MONDAY });
  const tuesdayClass = buildClassSession({ dayOfWeek: TUESDAY });
  const classSessions = [mondayClass, tuesdayClass];
  const classPath = `/class-sessions/${mondayClass.id}` as const;

  it.each([
    ["Monday only", { dayOfWeek: MONDAY }],
    ["All its days (2)", { otherClassSessionIds: [tuesdayClass.id] }],
  ])("takes a new price for %s", async (scope, expectedFields) => {
    const { api, user, selectOption } = await renderTimetableEditor({ classSessions });
    await pressButtons(/^Options for/, "Edit class");
    await selectOption(scope);
    await user.paste(screen.getByLabelText("Price"), "٢٥٠");

    await pressButtons("Save");

    expect(api.getRequests(`PATCH ${classPath}`)).toMatchObject([
      { body: { priceEgp: 250, ...expectedFields } },
    ]);
  });

  it("is duplicated onto the chosen days", async () => {
    const { api, user, gymPath } = await renderTimetableEditor({ classSessions });
    await pressButtons(/^Options for/, "Duplicate class");
    await user.press(screen.getByRole("checkbox", { name: "Friday" }));
    await user.press(screen.getByRole("checkbox", { name: "Saturday" }));

    await pressButtons("Add 2 classes");

    expect(api.getRequests(`POST ${gymPath}/class-sessions`)).toMatchObject([
      { body: { title: mondayClass.title, endMin: mondayClass.endMin, daysOfWeek: [0, 6] } },
    ]);
  });

  it.each([
    ["Delete", 1],
    ["Cancel", 0],
  ])("after %s in the confirmation is deleted %i times", async (answer, requestCount) => {
    const { api } = await renderTimetableEditor({ classSessions });

    await pressButtons(/^Options for/, "Delete class", answer);

    expect(api.getRequests(`DELETE ${classPath}`)).toHaveLength(requestCount);
  });
});
