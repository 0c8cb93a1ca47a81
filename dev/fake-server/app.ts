import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type {
  ErrorBody,
  Governorate,
  GymPage,
  Health,
  SupportContact,
  TimeZone,
} from "@/types/api.generated";
import { GOVERNORATES } from "../../apps/api/src/domain/governorates";
import { GYMS, REVIEWS } from "./fixtures";
import {
  COACHES,
  GYM_LIST_ITEMS,
  GYM_MARKERS,
  listCoachReviews,
  listScheduledClasses,
} from "./responses";

/** Without transitions, the app uses the device's time zone data. */
const TIME_ZONE: TimeZone = { transitions: [], validUntil: new Date(0).toISOString() };

const NOT_FOUND_ERROR: ErrorBody = { code: "not_found", message: "There is no such fixture." };

const READ_ONLY_ERROR: ErrorBody = {
  code: "fixtures_read_only",
  message: "The fixture server is read-only. Use npm run dev to sign in and make changes.",
};

function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** Serves the public reads. It has no rules: filters, search text and cursors are ignored. */
export const fakeServerApp = new Hono()
  .use(cors())
  .get("/health", (context) => context.json({ status: "ok" } satisfies Health))
  .get("/time-zone", (context) => context.json(TIME_ZONE))
  .get("/support-contact", (context) =>
    context.json({ email: "support@gawla.test" } satisfies SupportContact),
  )
  .get("/governorates", (context) => context.json(createPage<Governorate>([...GOVERNORATES])))
  .get("/gyms", (context) =>
    context.json({ ...createPage(GYM_LIST_ITEMS), totalCount: GYMS.length } satisfies GymPage),
  )
  .get("/gyms/:id", (context) => {
    const gym = GYMS.find(({ id }) => id === context.req.param("id"));
    return gym ? context.json(gym) : context.notFound();
  })
  .get("/gyms/:id/reviews", (context) => context.json(createPage(REVIEWS)))
  .get("/gym-markers", (context) => context.json(createPage(GYM_MARKERS)))
  .get("/class-sessions", (context) =>
    context.json(createPage(listScheduledClasses(context.req.query("date") ?? ""))),
  )
  .get("/coaches", (context) => context.json(createPage(COACHES)))
  .get("/coaches/:id", (context) => {
    const coach = COACHES.find(({ id }) => id === context.req.param("id"));
    return coach ? context.json(coach) : context.notFound();
  })
  .get("/coaches/:id/reviews", (context) => {
    const coaches = COACHES.filter(({ id }) => id === context.req.param("id"));
    return context.json(createPage(coaches.flatMap(listCoachReviews)));
  })
  .get("/photos/*", serveStatic({ root: "apps/api/dev/seed" }))
  .post("/gyms/:id/events", (context) => context.body(null, 204))
  .on(["POST", "PUT", "PATCH", "DELETE"], "*", (context) => context.json(READ_ONLY_ERROR, 403))
  .notFound((context) => context.json(NOT_FOUND_ERROR, 404));
