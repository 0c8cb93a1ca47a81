-- The coach of a class session is linked to its gym. Deleting the link clears only coach_id.
ALTER TABLE "class_sessions" ADD CONSTRAINT "class_sessions_coach_link"
	FOREIGN KEY ("gym_id", "coach_id") REFERENCES "gym_coaches" ("gym_id", "coach_id")
	ON DELETE SET NULL ("coach_id");--> statement-breakpoint

-- DEFERRABLE moves the check to the end of the statement, so one UPDATE can shift a timetable.
ALTER TABLE "class_sessions" ADD CONSTRAINT "class_sessions_coach_overlap" EXCLUDE USING gist (
	"coach_id" WITH =,
	"gym_id" WITH =,
	"timetable_kind" WITH =,
	"day_of_week" WITH =,
	int4range("start_min", "end_min") WITH &&
) WHERE ("coach_id" IS NOT NULL) DEFERRABLE INITIALLY IMMEDIATE;
