import { createHash } from "node:crypto";
import type { Queryable } from "./database.js";

interface PreparableQuery<Statement> {
  toSQL(): { sql: string };
  prepare(name: string): Statement;
}

/**
 * Returns a getter that builds the query once per database and `variant`, and prepares it once
 * per connection. `variant` holds the few choices that change the SQL text; `buildQuery` takes
 * every other value through `sql.placeholder`.
 */
export function definePreparedStatement<Statement, Variant = void>(
  buildQuery: (database: Queryable, variant: Variant) => PreparableQuery<Statement>,
): (database: Queryable, variant: Variant) => Statement {
  const statementsByDatabase = new WeakMap<Queryable, Map<string, Statement>>();
  return (database, variant) => {
    const statements = statementsByDatabase.get(database) ?? new Map<string, Statement>();
    const variantKey = JSON.stringify([variant]);
    let statement = statements.get(variantKey);
    if (statement === undefined) {
      const query = buildQuery(database, variant);
      statement = query.prepare(createHash("sha1").update(query.toSQL().sql).digest("hex"));
      statementsByDatabase.set(database, statements.set(variantKey, statement));
    }
    return statement;
  };
}
