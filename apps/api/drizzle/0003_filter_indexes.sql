DROP INDEX "gyms_rating_score_index";--> statement-breakpoint
DROP INDEX "gyms_governorate_index";--> statement-breakpoint
DROP INDEX "gyms_district_index";--> statement-breakpoint
DROP INDEX "gyms_search_name_index";--> statement-breakpoint
DROP INDEX "gym_coaches_coach_index";--> statement-breakpoint
DROP INDEX "class_sessions_gym_index";--> statement-breakpoint
DROP INDEX "class_sessions_start_index";--> statement-breakpoint
DROP INDEX "class_sessions_end_index";--> statement-breakpoint
CREATE INDEX "gyms_public_rating_index" ON "gyms" USING btree ("rating_score","id") WHERE ("gyms"."status" = 'published' and "gyms"."suspended_at" is null);--> statement-breakpoint
CREATE INDEX "gyms_public_filter_index" ON "gyms" USING btree ("governorate","district","id","rating_score","lat","lng","sports","search_name","ramadan_start_date","ramadan_end_date") WHERE ("gyms"."status" = 'published' and "gyms"."suspended_at" is null);--> statement-breakpoint
CREATE INDEX "gym_coaches_coach_index" ON "gym_coaches" USING btree ("coach_id","status","gym_id");--> statement-breakpoint
CREATE INDEX "class_sessions_gym_index" ON "class_sessions" USING btree ("gym_id","day_of_week","start_min","end_min","sport","level","timetable_kind","is_women_only","is_for_kids");--> statement-breakpoint
CREATE INDEX "class_sessions_start_index" ON "class_sessions" USING btree ("day_of_week","start_min","id","end_min");--> statement-breakpoint
CREATE INDEX "class_sessions_end_index" ON "class_sessions" USING btree ("day_of_week","end_min","id","start_min");