import type { Controller } from "../lib/app-types.js";
import type { createClosureRoute, deleteClosureRoute } from "../routes/closure.routes.js";
import { createClosure, deleteClosure } from "../services/closure.service.js";

export const handleCreateClosure: Controller<typeof createClosureRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  const closure = await createClosure(dependencies, access, context.req.valid("json"));
  return context.json(closure, 201);
};

export const handleDeleteClosure: Controller<typeof deleteClosureRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const access = { closureId: context.req.valid("param").id, userId: user.id };
  await deleteClosure(dependencies, access);
  return context.body(null, 204);
};
