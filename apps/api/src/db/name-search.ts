import { type Column, type SQL, sql } from "drizzle-orm";
import { getSearchTerms } from "../domain/search-text.js";

interface NameSearchValues {
  longestNamePattern: string | null;
  otherNamePatterns: string[];
}

/** The placeholder values of `matchName`. A `query` without a letter or digit matches no name. */
export function getNameSearchValues(query: string): NameSearchValues {
  // A term holds only letters and digits, so it cannot contain a LIKE wildcard.
  const [longestNamePattern = null, ...otherNamePatterns] = getSearchTerms(query)
    .sort((first, second) => second.length - first.length)
    .map((term) => `%${term}%`);
  return { longestNamePattern, otherNamePatterns };
}

/** LIKE ALL cannot use the trigram index, so the longest pattern is tested on its own. */
export function matchName(searchName: Column): SQL {
  return sql`(${searchName} like ${sql.placeholder("longestNamePattern")}
    and ${searchName} like all(${sql.placeholder("otherNamePatterns")}))`;
}
