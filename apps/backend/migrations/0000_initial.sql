CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid,
	"area" text NOT NULL,
	"read_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"sign_up" jsonb,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revoked_sessions" (
	"family_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"family_hash" text NOT NULL,
	"token_hash" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"received_at" timestamp with time zone,
	"locked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_family" UNIQUE("family_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"birth_date" date,
	"sex" text,
	"creatinine_unit" text NOT NULL,
	"locale" text NOT NULL,
	"time_zone" text NOT NULL,
	"organ" text,
	"transplant_date" date,
	"allergies" text,
	"clinic_phone" text,
	"email_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"lab_id" uuid,
	"thread_id" uuid,
	"object_key" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"name" text,
	"upload_state" text DEFAULT 'queued' NOT NULL,
	"was_listed" boolean DEFAULT false NOT NULL,
	"announced_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"thread_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"attachment_id" uuid,
	"trends" jsonb,
	"instruction_id" uuid,
	"instruction" jsonb,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"edited_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	"revision" integer DEFAULT 1 NOT NULL,
	"position" integer NOT NULL,
	"change_id" integer NOT NULL,
	CONSTRAINT "messages_pkey" PRIMARY KEY("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"heard_by" jsonb NOT NULL,
	"heard_at" bigint NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	"online" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"last_change_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doctor_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"accepted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"code" text COLLATE "C" PRIMARY KEY NOT NULL,
	"doctor_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"link_id" uuid PRIMARY KEY NOT NULL,
	"valid_until" timestamp with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"week_from" timestamp with time zone NOT NULL,
	"week_to" timestamp with time zone NOT NULL,
	"next_due_at" timestamp with time zone,
	"raised_at" timestamp with time zone,
	"version" integer NOT NULL,
	"rank" smallint NOT NULL,
	"inputs" text NOT NULL,
	"name_key" text COLLATE "C" NOT NULL,
	"summary" json NOT NULL,
	"memory" json NOT NULL,
	"evidence" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviewed_flags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"reviewed_at" timestamp with time zone NOT NULL,
	"flag" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tacrolimus_targets" (
	"patient_id" uuid NOT NULL,
	"from" date NOT NULL,
	"min" double precision NOT NULL,
	"max" double precision NOT NULL,
	CONSTRAINT "tacrolimus_targets_pkey" PRIMARY KEY("patient_id","from")
);
--> statement-breakpoint
CREATE TABLE "record_heads" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"last_sync_at" timestamp with time zone,
	"unheard_after" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"patient_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"sort_time" timestamp with time zone,
	"undone_at" timestamp with time zone,
	"version" integer NOT NULL,
	"kind" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"status" text COLLATE "C",
	"data" json,
	"writers" json NOT NULL,
	CONSTRAINT "records_pkey" PRIMARY KEY("patient_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_doctor_id_users_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_thread_id_doctor_links_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."doctor_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_id_doctor_links_id_fk" FOREIGN KEY ("id") REFERENCES "public"."doctor_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_links" ADD CONSTRAINT "doctor_links_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_links" ADD CONSTRAINT "doctor_links_doctor_id_users_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_doctor_id_users_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_link_id_doctor_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."doctor_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviewed_flags" ADD CONSTRAINT "reviewed_flags_link_id_assessments_link_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."assessments"("link_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tacrolimus_targets" ADD CONSTRAINT "tacrolimus_targets_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_heads" ADD CONSTRAINT "record_heads_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_patient" ON "audit_entries" USING btree ("patient_id","read_at");--> statement-breakpoint
CREATE INDEX "audit_entries_listed" ON "audit_entries" USING btree ("doctor_id","read_at","patient_id") WHERE area = 'list';--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "attachments_owner" ON "attachments" USING btree ("owner_id","lab_id");--> statement-breakpoint
CREATE INDEX "attachments_thread" ON "attachments" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "messages_position" ON "messages" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "messages_change" ON "messages" USING btree ("thread_id","change_id");--> statement-breakpoint
CREATE INDEX "messages_sender" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("thread_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "messages_instructions" ON "messages" USING btree ("thread_id","sent_at") WHERE kind = 'instruction';--> statement-breakpoint
CREATE INDEX "presence_heard" ON "presence" USING btree ("online","heard_at");--> statement-breakpoint
CREATE UNIQUE INDEX "doctor_links_current" ON "doctor_links" USING btree ("patient_id") WHERE status <> 'ended';--> statement-breakpoint
CREATE INDEX "doctor_links_patient" ON "doctor_links" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "doctor_links_doctor" ON "doctor_links" USING btree ("doctor_id","status");--> statement-breakpoint
CREATE INDEX "invite_codes_doctor" ON "invite_codes" USING btree ("doctor_id","expires_at");--> statement-breakpoint
CREATE INDEX "reviewed_flags_link" ON "reviewed_flags" USING btree ("link_id","reviewed_at");--> statement-breakpoint
CREATE INDEX "records_changes" ON "records" USING btree ("patient_id","seq");--> statement-breakpoint
CREATE INDEX "records_window" ON "records" USING btree ("patient_id","kind","sort_time","status");