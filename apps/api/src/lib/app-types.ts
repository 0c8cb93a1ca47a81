import type { OpenAPIHono, RouteConfig, RouteConfigToEnv, RouteHandler } from "@hono/zod-openapi";
import type { ServerDependencies } from "../dependencies.js";

export interface AppEnv {
  Variables: { dependencies: ServerDependencies };
}

export type App = OpenAPIHono<AppEnv>;

/** A handler typed by its route: the validated input, the responses and the middleware's variables. */
export type Controller<Route extends RouteConfig> = RouteHandler<
  Route,
  Route extends { middleware: unknown } ? RouteConfigToEnv<Route> & AppEnv : AppEnv
>;
