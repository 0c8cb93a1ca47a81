import { createHash } from "node:crypto";
import type { Queryable } from "./database.js";

interface PreparableQuery<Statement> {
  toSQL(): { sql: string };
  prepare(name: string): Statement;
}

/**
 * Returns a getter that builds the query once per database and prepares it once per connection.
 * `buildQuery` takes every varying value through `sql.placeholder`.
 */
export function definePreparedStatement<Statement>(
  buildQuery: (database: Queryable) => PreparableQuery<Statement>,
): (database: Queryable) => Statement {
  const statements = new WeakMap<Queryable, Statement>();
  return (database) => {
    let statement = statements.get(database);
    if (statement === undefined) {
      const query = buildQuery(database);
      statement = query.prepare(createHash("sha1").update(query.toSQL().sql).digest("hex"));
      statements.set(database, statement);
    }
    return statement;
  };
}
