import { getListingState, getRemainingSteps, moveItem } from "@/domain/listing";
import { buildClassSession, buildPhoto } from "../support/gym-builders";
import { buildDraft, buildListing } from "../support/listing-builders";

describe("getListingState", () => {
  it("puts a suspension before the published status", () => {
    expect(getListingState(buildListing({ suspensionReason: "Fake photos" }))).toBe("suspended");
  });
});

describe("getRemainingSteps", () => {
  it("starts with the pin when the details are complete", () => {
    expect(getRemainingSteps(buildDraft())).toEqual(["pin", "photos", "timetable"]);
  });

  it.each(["sports", "whatsapp"] as const)("includes the details without %s", (requirement) => {
    expect(getRemainingSteps(buildDraft({ missingRequirements: [requirement] }))).toContain(
      "details",
    );
  });

  it.each([
    ["regular", []],
    ["ramadan", ["timetable"]],
  ] as const)("with a photo and one %s class returns %j", (timetableKind, expectedSteps) => {
    const classSessions = [buildClassSession({ timetableKind })];

    expect(getRemainingSteps(buildListing({ photos: [buildPhoto()], classSessions }))).toEqual(
      expectedSteps,
    );
  });
});

describe("moveItem", () => {
  it.each([
    [2, 0, "cab"],
    [0, 1, "bac"],
    [2, 1, "acb"],
  ])("moves index %i of abc to index %i, giving %s", (fromIndex, toIndex, expectedOrder) => {
    expect(moveItem(["a", "b", "c"], fromIndex, toIndex).join("")).toBe(expectedOrder);
  });
});
