import { createClosureSchema } from "@/domain/forms/timetable-forms";
import { createI18n } from "@/i18n/create-i18n";

const VALID_DATES = { startDate: "2027-02-08", endDate: "2027-03-08" };

describe("createClosureSchema", () => {
  it.each([
    [
      "an end before the start",
      { endDate: "2027-02-07" },
      "The last day can’t be before the first.",
    ],
    ["a note of 201 characters", { note: "a".repeat(201) }, "Use at most 200 characters."],
  ])("rejects %s", (_description, values, message) => {
    const schema = createClosureSchema(createI18n("en").t);

    const { error } = schema.safeParse({ ...VALID_DATES, note: "", ...values });

    expect(error?.issues).toMatchObject([{ message }]);
  });
});
