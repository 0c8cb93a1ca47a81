import type { Controller } from "../lib/app-types.js";
import type { confirmTimetableRoute } from "../routes/timetable-confirmation.routes.js";
import { confirmTimetable } from "../services/timetable.service.js";

export const handleConfirmTimetable: Controller<typeof confirmTimetableRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  await confirmTimetable(dependencies, access);
  return context.body(null, 204);
};
