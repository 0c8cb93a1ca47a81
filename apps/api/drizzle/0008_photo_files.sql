CREATE TABLE "photo_files" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
INSERT INTO "photo_files" ("photo_id", "created_at")
SELECT "id", now() FROM "gym_photos"
UNION SELECT "photo_id", now() FROM "coaches" WHERE "photo_id" IS NOT NULL;
