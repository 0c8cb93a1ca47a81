import { getCairoDate } from "../domain/cairo-time.js";
import { getRamadanDates } from "../domain/ramadan-dates.js";
import type { Controller } from "../lib/app-types.js";
import type {
  createRamadanTimetableRoute,
  deleteRamadanTimetableRoute,
  getRamadanDatesRoute,
  shiftRamadanTimetableRoute,
  updateRamadanDatesRoute,
} from "../routes/ramadan-timetable.routes.js";
import {
  createRamadanTimetable,
  deleteRamadanTimetable,
  shiftRamadanTimetable,
  updateRamadanDates,
} from "../services/ramadan-timetable.service.js";

export const handleGetRamadanDates: Controller<typeof getRamadanDatesRoute> = (context) => {
  const today = getCairoDate(context.var.dependencies.clock.getCurrentTime());
  return context.json(getRamadanDates(today), 200);
};

export const handleCreateRamadanTimetable: Controller<typeof createRamadanTimetableRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  await createRamadanTimetable(dependencies, access, context.req.valid("json"));
  return context.body(null, 204);
};

export const handleUpdateRamadanDates: Controller<typeof updateRamadanDatesRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  await updateRamadanDates(dependencies, access, context.req.valid("json"));
  return context.body(null, 204);
};

export const handleShiftRamadanTimetable: Controller<typeof shiftRamadanTimetableRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  await shiftRamadanTimetable(dependencies, access, context.req.valid("json"));
  return context.body(null, 204);
};

export const handleDeleteRamadanTimetable: Controller<typeof deleteRamadanTimetableRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  await deleteRamadanTimetable(dependencies, access);
  return context.body(null, 204);
};
