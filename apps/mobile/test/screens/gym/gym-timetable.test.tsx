import { screen } from "@testing-library/react-native";
import { createFakeClock } from "../../fakes/fake-clock";
import { buildClassSession, buildClosure, buildGym, TUESDAY } from "../../support/gym-builders";
import { advanceTimers } from "../../support/render-app";
import { renderGymDetail } from "../../support/render-gym-detail";

function buildRamadanGym() {
  return buildGym({
    ramadanStartDate: "2027-02-08",
    ramadanEndDate: "2027-03-08",
    classSessions: [
      buildClassSession({ title: "Evening boxing" }),
      buildClassSession({ title: "After iftar", timetableKind: "ramadan" }),
    ],
  });
}

it("shows the classes of the pressed day", async () => {
  const tuesdayClass = buildClassSession({ title: "Sparring", dayOfWeek: TUESDAY });
  const gym = buildGym({ classSessions: [buildClassSession(), tuesdayClass] });
  const { user } = await renderGymDetail(gym);

  await user.press(screen.getByRole("radio", { name: "Tuesday" }));

  expect(screen.getByText("Sparring")).toBeOnTheScreen();
});

it("removes Live now on the minute at which the class ends", async () => {
  const clock = createFakeClock("2027-01-11T17:29:00Z");
  await renderGymDetail(buildGym({ classSessions: [buildClassSession()] }), { clock });
  expect(screen.getAllByText("Live now")).toHaveLength(2);

  clock.setCurrentTime("2027-01-11T17:30:00Z");
  await advanceTimers(60_000);

  expect(screen.queryByText("Live now")).toBeNull();
});

it.each([
  ["2027-02-01", "Evening boxing"],
  ["2027-02-08", "After iftar"],
  ["2027-03-08", "After iftar"],
  ["2027-03-09", "Evening boxing"],
])("on %s shows %p as the next Monday's class", async (date, expectedTitle) => {
  await renderGymDetail(buildRamadanGym(), { clock: createFakeClock(`${date}T10:00:00Z`) });

  expect(screen.getByText(/Evening boxing|After iftar/)).toHaveTextContent(expectedTitle);
});

it("shows the Ramadan timetable ahead of its dates on request", async () => {
  const { user } = await renderGymDetail(buildRamadanGym());

  await user.press(screen.getByRole("radio", { name: "Ramadan" }));

  expect(screen.getByText("After iftar")).toBeOnTheScreen();
});

it("shows a closed date in place of its classes", async () => {
  const closure = buildClosure({ startDate: "2027-01-11", endDate: "2027-01-20" });

  await renderGymDetail(buildGym({ classSessions: [buildClassSession()], closures: [closure] }));

  expect(screen.getByText("Closed on Monday, 11 Jan")).toBeOnTheScreen();
});

it("says that a timetable confirmed on 1 January is 10 days old", async () => {
  const timetableConfirmedAt = "2027-01-01T10:00:00.000Z";

  await renderGymDetail(buildGym({ classSessions: [buildClassSession()], timetableConfirmedAt }));

  expect(screen.getByText("Updated 10 days ago")).toBeOnTheScreen();
});

it("puts today's four finished classes behind a button", async () => {
  const finishedClasses = [480, 540, 600, 660].map((startMin) =>
    buildClassSession({ title: "Morning class", startMin, endMin: startMin + 60 }),
  );
  const { user } = await renderGymDetail(
    buildGym({ classSessions: [...finishedClasses, buildClassSession()] }),
  );
  expect(screen.queryByText("Morning class")).toBeNull();

  await user.press(screen.getByRole("button", { name: "Show earlier classes (4)" }));

  expect(screen.getAllByText("Morning class")).toHaveLength(4);
});
