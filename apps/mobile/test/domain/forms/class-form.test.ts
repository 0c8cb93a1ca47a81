import { createClassDraft } from "@/domain/class-draft";
import { type ClassFormValues, createClassSchema } from "@/domain/forms/class-form";
import { createI18n } from "@/i18n/create-i18n";
import { MONDAY } from "../../support/gym-builders";

const draft = { ...createClassDraft("boxing", MONDAY, null), title: "Sparring" };

function parseClass(values: Partial<ClassFormValues>) {
  return createClassSchema(createI18n("en").t).safeParse({ ...draft, priceEgp: "", ...values });
}

describe("createClassSchema", () => {
  it.each([
    ["", null],
    ["  ", null],
    ["0", 0],
    ["1,400", 1400],
    ["١٤٠٠", 1400],
  ])("reads the price %j as %j", (priceEgp, expected) => {
    expect(parseClass({ priceEgp }).data?.priceEgp).toBe(expected);
  });

  it.each([
    [{ startMin: 1080, endMin: 1020 }, "End must be after start."],
    [{ startMin: 1080, endMin: 1080 }, "End must be after start."],
    [{ title: " " }, "Give the class a title."],
    [{ title: "a".repeat(81) }, "Use at most 80 characters."],
    [{ daysOfWeek: [] }, "Choose at least one day."],
    [{ priceEgp: "12.50" }, "Enter whole pounds, such as 250."],
    [{ priceEgp: "1000001" }, "The highest price is EGP 1,000,000."],
  ])("rejects %j", (values, message) => {
    expect(parseClass(values).error?.issues).toMatchObject([{ message }]);
  });

  it("reports the times while the title and price are invalid too", () => {
    const { error } = parseClass({ title: "", priceEgp: "abc", endMin: 60 });

    expect(error?.issues.flatMap(({ path }) => path)).toEqual(["title", "priceEgp", "endMin"]);
  });
});
