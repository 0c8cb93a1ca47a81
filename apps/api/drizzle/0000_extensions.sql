-- btree_gist lets an exclusion constraint compare ids; pg_trgm indexes substring search.
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
