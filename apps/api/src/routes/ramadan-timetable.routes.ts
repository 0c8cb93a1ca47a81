import { createRoute } from "@hono/zod-openapi";
import {
  handleCreateRamadanTimetable,
  handleDeleteRamadanTimetable,
  handleGetRamadanDates,
  handleShiftRamadanTimetable,
  handleUpdateRamadanDates,
} from "../controllers/ramadan-timetable.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import {
  ramadanDatesSchema,
  ramadanTimetableInputSchema,
  timetableShiftSchema,
} from "../schemas/ramadan-timetable.schema.js";

export const getRamadanDatesRoute = createRoute({
  method: "get",
  path: "/ramadan-dates",
  operationId: "getRamadanDates",
  summary: "Get the dates of the current or next Ramadan",
  responses: {
    200: describeJsonResponse(ramadanDatesSchema, "Its first and last day in Umm al-Qura."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const createRamadanTimetableRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/ramadan-timetable",
  operationId: "createRamadanTimetable",
  summary: "Copy the regular timetable for Ramadan, with dates and an optional shift",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(ramadanTimetableInputSchema) },
  responses: {
    204: { description: "The timetable was created." },
    409: describeErrorResponse("`ramadan_timetable_exists`."),
    422: describeErrorResponse(
      "`regular_timetable_empty`. " +
        "`shift_crosses_midnight` with `titles`, and a field error for each class concerned. " +
        "Field codes: `end_date_before_start`, `date_in_past`, `date_too_far_ahead`, " +
        "`date_range_too_long` with `max`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const updateRamadanDatesRoute = createRoute({
  method: "patch",
  path: "/gyms/{id}/ramadan-timetable",
  operationId: "updateRamadanDates",
  summary: "Change the dates of the Ramadan timetable",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(ramadanDatesSchema) },
  responses: {
    204: { description: "The dates were changed." },
    404: describeErrorResponse("The gym has no Ramadan timetable."),
    422: describeErrorResponse(
      "Field codes: `end_date_before_start`, `date_in_past`, `date_too_far_ahead`, " +
        "`date_range_too_long` with `max`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const shiftRamadanTimetableRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/ramadan-timetable/shift",
  operationId: "shiftRamadanTimetable",
  summary: "Move every class of the Ramadan timetable, all or none",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(timetableShiftSchema) },
  responses: {
    204: { description: "The classes were moved." },
    404: describeErrorResponse("The gym has no Ramadan timetable."),
    409: describeErrorResponse("`timetable_changed`: `timetableConfirmedAt` is out of date."),
    422: describeErrorResponse(
      "`shift_crosses_midnight` with `titles`, and a field error for each class concerned.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteRamadanTimetableRoute = createRoute({
  method: "delete",
  path: "/gyms/{id}/ramadan-timetable",
  operationId: "deleteRamadanTimetable",
  summary: "Delete the Ramadan timetable and its dates",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The gym has no Ramadan timetable now." },
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerRamadanTimetableRoutes(app: App): void {
  app.openapi(getRamadanDatesRoute, handleGetRamadanDates);
  app.openapi(createRamadanTimetableRoute, handleCreateRamadanTimetable);
  app.openapi(updateRamadanDatesRoute, handleUpdateRamadanDates);
  app.openapi(shiftRamadanTimetableRoute, handleShiftRamadanTimetable);
  app.openapi(deleteRamadanTimetableRoute, handleDeleteRamadanTimetable);
}
