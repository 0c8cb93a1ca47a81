import type { Controller } from "../lib/app-types.js";
import type {
  getVisitCodeRoute,
  listUnusedVisitsRoute,
  regenerateVisitCodeRoute,
  verifyVisitRoute,
} from "../routes/visit.routes.js";
import { listUnusedVisits, verifyVisit } from "../services/visit.service.js";
import { getVisitCode, regenerateVisitCode } from "../services/visit-code.service.js";

export const handleGetVisitCode: Controller<typeof getVisitCodeRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  return context.json(await getVisitCode(dependencies, id, user.id), 200);
};

export const handleRegenerateVisitCode: Controller<typeof regenerateVisitCodeRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  return context.json(await regenerateVisitCode(dependencies, id, user.id), 200);
};

export const handleVerifyVisit: Controller<typeof verifyVisitRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const reviewer = { gymId: context.req.valid("param").id, userId: user.id };
  const { visit, isNew } = await verifyVisit(dependencies, reviewer, context.req.valid("json"));
  return isNew ? context.json(visit, 201) : context.json(visit, 200);
};

export const handleListUnusedVisits: Controller<typeof listUnusedVisitsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const items = await listUnusedVisits(dependencies, user.id);
  return context.json({ items, nextCursor: null }, 200);
};
