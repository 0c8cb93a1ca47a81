import { act, screen } from "@testing-library/react-native";
import type { Listing } from "@/types/api.generated";
import { createFakeApi } from "../fakes/fake-api";
import { buildListing } from "./listing-builders";
import { advanceTimers, renderApp } from "./render-app";
import { pressButtons } from "./user-actions";
import { buildUser } from "./user-builder";

/** Opens the editor of a listing whose writes all succeed. */
export async function renderTimetableEditor(overrides: Partial<Listing> = {}) {
  const listing = buildListing({ classSessions: [], ...overrides });
  const gymPath = `/gyms/${listing.id}` as const;
  const api = createFakeApi();
  api.setResponse(`GET /me${gymPath}`, listing);
  api.setResponse("GET /ramadan-dates", { startDate: "2027-02-08", endDate: "2027-03-08" });
  for (const resource of [
    "class-sessions",
    "closures",
    "ramadan-timetable",
    "ramadan-timetable/shift",
  ]) {
    api.setResponse(`POST ${gymPath}/${resource}`, null);
  }
  const classPaths = listing.classSessions.map(({ id }) => `/class-sessions/${id}` as const);
  for (const path of [...classPaths, `${gymPath}/ramadan-timetable` as const]) {
    api.setResponse(`PATCH ${path}`, null);
    api.setResponse(`DELETE ${path}`, null);
  }
  const app = await renderApp({
    api,
    account: buildUser(),
    route: ["TimetableEditor", { gymId: listing.id }],
  });

  /** Opens the field named `label`, and picks a time in minutes or a date. */
  async function pickValue(label: string, value: number | string) {
    await pressButtons(new RegExp(`^${label}:`));
    const { selectTime, selectDate } = app.dateTimePickers;
    await act(async () => (typeof value === "number" ? selectTime(value) : selectDate(value)));
  }

  async function selectOption(name: string) {
    await app.user.press(await screen.findByRole("radio", { name }));
    await advanceTimers();
  }

  return { ...app, gymPath, pickValue, selectOption };
}
