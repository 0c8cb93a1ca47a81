CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'account_deletion');--> statement-breakpoint
CREATE TYPE "public"."gym_coach_status" AS ENUM('invited', 'active');--> statement-breakpoint
CREATE TYPE "public"."event_kind" AS ENUM('view', 'whatsapp', 'directions', 'visit');--> statement-breakpoint
CREATE TYPE "public"."gym_status" AS ENUM('draft', 'published', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."sport" AS ENUM('boxing', 'kickboxing', 'muay_thai', 'mma', 'wrestling', 'jiu_jitsu');--> statement-breakpoint
CREATE TYPE "public"."moderation_action_kind" AS ENUM('dismiss_report', 'remove_content', 'suspend_gym', 'restore_gym', 'ban_user', 'unban_user');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'abuse', 'fake', 'wrong_information', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('gym', 'photo', 'coach', 'review', 'reply');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('beginner', 'intermediate', 'advanced', 'all');--> statement-breakpoint
CREATE TYPE "public"."price_unit" AS ENUM('class', 'month');--> statement-breakpoint
CREATE TYPE "public"."timetable_kind" AS ENUM('regular', 'ramadan');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('ar', 'en');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'moderator');--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "auth_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" "code_purpose" DEFAULT 'sign_in' NOT NULL,
	"locale" "locale" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"consumed_at" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coaches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"managing_gym_id" uuid,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"photo_id" uuid,
	"bio" text DEFAULT '' NOT NULL,
	"experience_years" integer DEFAULT 0 NOT NULL,
	"sports" "sport"[] DEFAULT '{}' NOT NULL,
	"whatsapp" text,
	"rating_avg" numeric(2, 1) DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "coaches_user_unique" UNIQUE("user_id"),
	CONSTRAINT "coaches_photo_unique" UNIQUE("photo_id"),
	CONSTRAINT "coaches_name_length" CHECK (char_length("coaches"."name") between 2 and 80),
	CONSTRAINT "coaches_bio_length" CHECK (char_length("coaches"."bio") between 0 and 1500),
	CONSTRAINT "coaches_experience_range" CHECK ("coaches"."experience_years" between 0 and 60),
	CONSTRAINT "coaches_whatsapp_format" CHECK ("coaches"."whatsapp" ~ '^[+]20[0-9]{10}$'),
	CONSTRAINT "coaches_one_manager" CHECK (num_nonnulls("coaches"."user_id", "coaches"."managing_gym_id") = 1),
	CONSTRAINT "coaches_whatsapp_needs_account" CHECK ("coaches"."whatsapp" is null or "coaches"."user_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "gym_coaches" (
	"gym_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"status" "gym_coach_status" NOT NULL,
	"claimed_coach_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "gym_coaches_pkey" PRIMARY KEY("gym_id","coach_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"gym_id" uuid NOT NULL,
	"day" date NOT NULL,
	"kind" "event_kind" NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "events_pkey" PRIMARY KEY("gym_id","day","kind"),
	CONSTRAINT "events_count_not_negative" CHECK ("events"."count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "gym_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gym_id" uuid NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gyms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"sports" "sport"[] NOT NULL,
	"governorate" text NOT NULL,
	"district" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"whatsapp" text,
	"status" "gym_status" DEFAULT 'draft' NOT NULL,
	"suspended_at" timestamp with time zone,
	"suspension_reason" text,
	"rating_avg" numeric(2, 1) DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_distribution" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rating_score" double precision GENERATED ALWAYS AS ((rating_avg * rating_count + 3.5 * 5) / (rating_count + 5)) STORED NOT NULL,
	"ramadan_start_date" date,
	"ramadan_end_date" date,
	"timetable_confirmed_at" timestamp with time zone NOT NULL,
	"visit_code_secret" text NOT NULL,
	"visit_code_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "gyms_name_length" CHECK (char_length("gyms"."name") between 2 and 80),
	CONSTRAINT "gyms_description_length" CHECK (char_length("gyms"."description") between 0 and 2000),
	CONSTRAINT "gyms_address_length" CHECK (char_length("gyms"."address") between 0 and 200),
	CONSTRAINT "gyms_lat_range" CHECK ("gyms"."lat" between -90 and 90),
	CONSTRAINT "gyms_lng_range" CHECK ("gyms"."lng" between -180 and 180),
	CONSTRAINT "gyms_whatsapp_format" CHECK ("gyms"."whatsapp" ~ '^[+]20[0-9]{10}$'),
	CONSTRAINT "gyms_coordinates_paired" CHECK (("gyms"."lat" is null) = ("gyms"."lng" is null)),
	CONSTRAINT "gyms_suspension_has_reason" CHECK (("gyms"."suspended_at" is null) = ("gyms"."suspension_reason" is null)),
	CONSTRAINT "gyms_ramadan_dates_paired" CHECK (("gyms"."ramadan_start_date" is null) = ("gyms"."ramadan_end_date" is null)),
	CONSTRAINT "gyms_ramadan_dates_ordered" CHECK ("gyms"."ramadan_start_date" <= "gyms"."ramadan_end_date"),
	CONSTRAINT "gyms_published_is_complete" CHECK ("gyms"."status" <> 'published' or (cardinality("gyms"."sports") > 0
        and "gyms"."lat" is not null and "gyms"."whatsapp" is not null))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_blocked_user_unique" UNIQUE("blocker_id","blocked_user_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"kind" "moderation_action_kind" NOT NULL,
	"report_id" uuid,
	"target_type" "report_target_type",
	"target_id" uuid,
	"target_user_id" uuid,
	"reason" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "moderation_actions_reason_length" CHECK (char_length("moderation_actions"."reason") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"details" text,
	"resolved_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reports_details_length" CHECK (char_length("reports"."details") between 0 and 1000)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "coach_ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"review_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"reply" text,
	CONSTRAINT "coach_ratings_review_coach_unique" UNIQUE("review_id","coach_id"),
	CONSTRAINT "coach_ratings_rating_range" CHECK ("coach_ratings"."rating" between 1 and 5),
	CONSTRAINT "coach_ratings_reply_length" CHECK (char_length("coach_ratings"."reply") between 1 and 1000)
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"gym_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"visit_month" text NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reviews_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"edited_at" timestamp with time zone,
	"reply" text,
	"reply_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reviews_visit_unique" UNIQUE("visit_id"),
	CONSTRAINT "reviews_rating_range" CHECK ("reviews"."rating" between 1 and 5),
	CONSTRAINT "reviews_text_length" CHECK (char_length("reviews"."text") between 20 and 1000),
	CONSTRAINT "reviews_reply_length" CHECK (char_length("reviews"."reply") between 1 and 1000),
	CONSTRAINT "reviews_visit_month_format" CHECK ("reviews"."visit_month" ~ '^[0-9]{4}-[0-9]{2}$')
);
--> statement-breakpoint
CREATE TABLE "saved_gyms" (
	"user_id" uuid NOT NULL,
	"gym_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "saved_gyms_pkey" PRIMARY KEY("user_id","gym_id")
);
--> statement-breakpoint
CREATE TABLE "class_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gym_id" uuid NOT NULL,
	"coach_id" uuid,
	"timetable_kind" timetable_kind DEFAULT 'regular' NOT NULL,
	"day_of_week" integer NOT NULL,
	"start_min" integer NOT NULL,
	"end_min" integer NOT NULL,
	"sport" "sport" NOT NULL,
	"level" "level" NOT NULL,
	"is_women_only" boolean DEFAULT false NOT NULL,
	"is_for_kids" boolean DEFAULT false NOT NULL,
	"price_egp" integer,
	"price_unit" "price_unit" DEFAULT 'class' NOT NULL,
	"title" text NOT NULL,
	CONSTRAINT "class_sessions_title_length" CHECK (char_length("class_sessions"."title") between 1 and 80),
	CONSTRAINT "class_sessions_day_range" CHECK ("class_sessions"."day_of_week" between 0 and 6),
	CONSTRAINT "class_sessions_start_range" CHECK ("class_sessions"."start_min" between 0 and 1439),
	CONSTRAINT "class_sessions_end_range" CHECK ("class_sessions"."end_min" between 1 and 1440),
	CONSTRAINT "class_sessions_price_range" CHECK ("class_sessions"."price_egp" between 0 and 1000000),
	CONSTRAINT "class_sessions_times_ordered" CHECK ("class_sessions"."start_min" < "class_sessions"."end_min")
);
--> statement-breakpoint
CREATE TABLE "gym_closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gym_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"note" text,
	CONSTRAINT "gym_closures_note_length" CHECK (char_length("gym_closures"."note") between 0 and 200),
	CONSTRAINT "gym_closures_dates_ordered" CHECK ("gym_closures"."start_date" <= "gym_closures"."end_date")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"locale" "locale" NOT NULL,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"banned_at" timestamp with time zone,
	"terms_accepted_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 2 and 40)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"gym_id" uuid NOT NULL,
	"code_version" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"verified_at" timestamp with time zone NOT NULL,
	"day" date NOT NULL,
	"reviewed_at" timestamp with time zone,
	CONSTRAINT "visits_user_gym_day_unique" UNIQUE("user_id","gym_id","day"),
	CONSTRAINT "visits_lat_range" CHECK ("visits"."lat" between -90 and 90),
	CONSTRAINT "visits_lng_range" CHECK ("visits"."lng" between -180 and 180),
	CONSTRAINT "visits_accuracy_not_negative" CHECK ("visits"."accuracy_m" >= 0)
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coaches" ADD CONSTRAINT "coaches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coaches" ADD CONSTRAINT "coaches_managing_gym_id_gyms_id_fk" FOREIGN KEY ("managing_gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_coaches" ADD CONSTRAINT "gym_coaches_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_coaches" ADD CONSTRAINT "gym_coaches_coach_id_coaches_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."coaches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_coaches" ADD CONSTRAINT "gym_coaches_claimed_coach_id_coaches_id_fk" FOREIGN KEY ("claimed_coach_id") REFERENCES "public"."coaches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_photos" ADD CONSTRAINT "gym_photos_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gyms" ADD CONSTRAINT "gyms_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_ratings" ADD CONSTRAINT "coach_ratings_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_ratings" ADD CONSTRAINT "coach_ratings_coach_id_coaches_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."coaches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_gyms" ADD CONSTRAINT "saved_gyms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_gyms" ADD CONSTRAINT "saved_gyms_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_sessions" ADD CONSTRAINT "class_sessions_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_closures" ADD CONSTRAINT "gym_closures_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "coaches_managing_gym_index" ON "coaches" USING btree ("managing_gym_id");--> statement-breakpoint
CREATE INDEX "coaches_search_name_index" ON "coaches" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "gym_coaches_coach_index" ON "gym_coaches" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "gym_coaches_claimed_coach_index" ON "gym_coaches" USING btree ("claimed_coach_id");--> statement-breakpoint
CREATE INDEX "gym_photos_gym_index" ON "gym_photos" USING btree ("gym_id","sort_index");--> statement-breakpoint
CREATE INDEX "gyms_owner_index" ON "gyms" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "gyms_rating_score_index" ON "gyms" USING btree ("rating_score","id");--> statement-breakpoint
CREATE INDEX "gyms_governorate_index" ON "gyms" USING btree ("governorate");--> statement-breakpoint
CREATE INDEX "gyms_district_index" ON "gyms" USING btree ("district");--> statement-breakpoint
CREATE INDEX "gyms_search_name_index" ON "gyms" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_target_reporter_unique" ON "reports" USING btree ("target_id","target_type","reporter_id") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("created_at","id") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "coach_ratings_coach_index" ON "coach_ratings" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "reviews_gym_index" ON "reviews" USING btree ("gym_id","visit_month","sequence_number");--> statement-breakpoint
CREATE INDEX "reviews_user_index" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_gyms_gym_index" ON "saved_gyms" USING btree ("gym_id");--> statement-breakpoint
CREATE INDEX "class_sessions_gym_index" ON "class_sessions" USING btree ("gym_id","day_of_week","start_min");--> statement-breakpoint
CREATE INDEX "class_sessions_coach_index" ON "class_sessions" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "class_sessions_start_index" ON "class_sessions" USING btree ("day_of_week","start_min","id");--> statement-breakpoint
CREATE INDEX "class_sessions_end_index" ON "class_sessions" USING btree ("day_of_week","end_min","id");--> statement-breakpoint
CREATE INDEX "gym_closures_gym_index" ON "gym_closures" USING btree ("gym_id","end_date");--> statement-breakpoint
CREATE INDEX "visits_gym_index" ON "visits" USING btree ("gym_id");