import { screen } from "@testing-library/react-native";
import { buildClassSession } from "../../support/gym-builders";
import { buildListing } from "../../support/listing-builders";
import { renderTimetableEditor } from "../../support/render-timetable-editor";
import { pressButtons } from "../../support/user-actions";

const regularClass = buildClassSession({ title: "Late sparring", startMin: 1260, endMin: 1350 });
const ramadanClass = buildClassSession({ title: "After iftar", timetableKind: "ramadan" });

function renderRamadanTimetable(ramadanStartDate: string, ramadanEndDate: string) {
  const classSessions = [regularClass, ramadanClass];
  return renderTimetableEditor({ classSessions, ramadanStartDate, ramadanEndDate });
}

describe("the Ramadan timetable", () => {
  it("names the class that a shift moves across midnight, and sends nothing", async () => {
    const { api, gymPath, selectOption } = await renderTimetableEditor({
      classSessions: [regularClass],
    });
    await selectOption("Ramadan");
    await pressButtons("Set up Ramadan times");
    await selectOption("+2 h");

    await pressButtons("Create Ramadan timetable");

    expect(screen.getByText("This is too far for Late sparring.")).toBeOnTheScreen();
    expect(api.getRequests(`POST ${gymPath}/ramadan-timetable`)).toEqual([]);
  });

  it("opens first while it is in effect", async () => {
    await renderRamadanTimetable("2027-01-11", "2027-02-08");

    expect(await screen.findByText("After iftar")).toBeOnTheScreen();
  });

  it("receives a class that is added while it is visible", async () => {
    const { api, user, gymPath } = await renderRamadanTimetable("2027-01-11", "2027-02-08");
    await pressButtons("Add Ramadan class");
    await user.paste(screen.getByLabelText("Title"), "Before iftar");

    await pressButtons("Add class");

    expect(api.getRequests(`POST ${gymPath}/class-sessions`)).toMatchObject([
      { body: { timetableKind: "ramadan" } },
    ]);
  });

  it("is shifted in steps of 15 minutes", async () => {
    const { api, gymPath } = await renderRamadanTimetable("2027-01-11", "2027-02-08");

    await pressButtons("Move all", "15 min earlier", "15 min earlier", "Save");

    expect(api.getRequests(`POST ${gymPath}/ramadan-timetable/shift`)).toMatchObject([
      { body: { shiftMin: -30, timetableConfirmedAt: buildListing().timetableConfirmedAt } },
    ]);
  });

  it("of last year is used again with the suggested dates", async () => {
    const { api, gymPath, selectOption } = await renderRamadanTimetable("2026-02-18", "2026-03-19");
    await selectOption("Ramadan");

    await pressButtons("Use again", "Save");

    expect(api.getRequests(`PATCH ${gymPath}/ramadan-timetable`)).toMatchObject([
      { body: { startDate: "2027-02-08", endDate: "2027-03-08" } },
    ]);
  });

  it("is removed after confirmation", async () => {
    const { api, gymPath } = await renderRamadanTimetable("2027-01-11", "2027-02-08");

    await pressButtons("Remove Ramadan timetable", "Remove");

    expect(api.getRequests(`DELETE ${gymPath}/ramadan-timetable`)).toHaveLength(1);
  });
});

describe("closed days", () => {
  it("closes a single day when only the first day is picked", async () => {
    const { api, gymPath, pickValue } = await renderTimetableEditor({
      classSessions: [regularClass],
    });
    await pressButtons(/^Closed days/, "Add closed days");
    await pickValue("First day", "2027-01-25");

    await pressButtons("Save");

    expect(api.getRequests(`POST ${gymPath}/closures`)).toMatchObject([
      { body: { startDate: "2027-01-25", endDate: "2027-01-25" } },
    ]);
  });

  it("fills in the dates and note of Eid al-Fitr", async () => {
    const { api, gymPath } = await renderTimetableEditor({ classSessions: [regularClass] });

    await pressButtons(/^Closed days/, /^Closing for Eid al-Fitr/, "Save");

    expect(api.getRequests(`POST ${gymPath}/closures`)).toMatchObject([
      { body: { startDate: "2027-03-09", endDate: "2027-03-11", note: "Eid al-Fitr" } },
    ]);
  });
});
