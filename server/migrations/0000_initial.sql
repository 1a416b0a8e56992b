CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" varchar(254) NOT NULL,
	"email_hash" text NOT NULL,
	"alias" varchar(30),
	"language" text NOT NULL,
	"time_zone" text DEFAULT 'Europe/Budapest' NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"gear_version" bigint DEFAULT 0 NOT NULL,
	"gear_checkpoint" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_check_notice_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_alias_length" CHECK (char_length("users"."alias") >= 2),
	CONSTRAINT "users_language" CHECK ("users"."language" in ('hu', 'en'))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"kind" text NOT NULL,
	"type" text,
	"title" varchar(120),
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"position" bigserial NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "files_type" CHECK ("files"."type" in ('invoice', 'warranty', 'manual', 'other')),
	CONSTRAINT "files_document_fields" CHECK (("files"."kind" = 'document') = ("files"."type" is not null and "files"."title" is not null))
);
--> statement-breakpoint
CREATE TABLE "stray_files" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"listed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flag_index" (
	"flag_id" uuid NOT NULL,
	"serial_norm" text NOT NULL,
	"similarity_key" text NOT NULL,
	"alternate_key" text,
	"manufacturer_norm" text NOT NULL,
	"category" text NOT NULL,
	"manufacturer" text NOT NULL,
	"model" text NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"public_note" text NOT NULL,
	CONSTRAINT "flag_index_flag_id_serial_norm_pk" PRIMARY KEY("flag_id","serial_norm")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"incident_id" uuid NOT NULL,
	"item_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"subject" jsonb,
	"check_count" integer DEFAULT 0 NOT NULL,
	"last_checked_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "flags_active_has_item" CHECK (not "flags"."active" or "flags"."item_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"place" varchar(200),
	"report_ref" varchar(80),
	"public_note" varchar(300) NOT NULL,
	CONSTRAINT "incidents_type" CHECK ("incidents"."type" in ('stolen', 'lost'))
);
--> statement-breakpoint
CREATE TABLE "history_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"actor_id" uuid,
	"actor_alias" text,
	"changed_fields" text[] DEFAULT '{}' NOT NULL,
	"details" jsonb,
	CONSTRAINT "history_events_kind" CHECK ("history_events"."kind" in ('created', 'edited', 'service', 'lent', 'returned', 'flagged', 'recovered', 'transferred', 'docAdded'))
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" varchar(80) NOT NULL,
	"category" text NOT NULL,
	"manufacturer" varchar(60) NOT NULL,
	"model" varchar(60) NOT NULL,
	"serials" varchar(40)[] NOT NULL,
	"serial_records" jsonb NOT NULL,
	"purchase_date" date,
	"price" text,
	"currency" text,
	"seller" varchar(120),
	"warranty_end" date,
	"reminded_warranty_end" date,
	"warranty_notes" varchar(1000),
	"notes" varchar(4000),
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "items_name_not_empty" CHECK ("items"."name" <> ''),
	CONSTRAINT "items_category" CHECK ("items"."category" in ('camera', 'lens', 'drone', 'audio', 'lighting', 'accessory', 'other')),
	CONSTRAINT "items_serial_count" CHECK (cardinality("items"."serials") between 1 and 5),
	CONSTRAINT "items_price" CHECK ("items"."price" is null or ("items"."price" ~ '^[0-9]+[.][0-9]{2,4}$' and "items"."currency" is not null))
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"item_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"borrower_name" varchar(80) NOT NULL,
	"contact_note" varchar(200),
	"start" date NOT NULL,
	"due" date,
	"reminded_due" date,
	"returned_at" timestamp with time zone,
	"sequence" bigserial NOT NULL,
	CONSTRAINT "loans_item_id_id_pk" PRIMARY KEY("item_id","id"),
	CONSTRAINT "loans_due_not_before_start" CHECK ("loans"."due" >= "loans"."start")
);
--> statement-breakpoint
CREATE TABLE "service_entries" (
	"item_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"provider" varchar(120) NOT NULL,
	"description" varchar(500) NOT NULL,
	"cost" text,
	"currency" text,
	"document_ids" uuid[] NOT NULL,
	"sequence" bigserial NOT NULL,
	CONSTRAINT "service_entries_item_id_id_pk" PRIMARY KEY("item_id","id"),
	CONSTRAINT "service_entries_cost" CHECK ("service_entries"."cost" is null or ("service_entries"."cost" ~ '^[0-9]+[.][0-9]{2,4}$' and "service_entries"."currency" is not null))
);
--> statement-breakpoint
CREATE TABLE "service_tombstones" (
	"item_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	CONSTRAINT "service_tombstones_item_id_service_id_pk" PRIMARY KEY("item_id","service_id")
);
--> statement-breakpoint
CREATE TABLE "kit_members" (
	"kit_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "kit_members_kit_id_item_id_pk" PRIMARY KEY("kit_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" varchar(60) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"reporter_id" uuid,
	"accused_id" uuid,
	"flag_id" uuid,
	"reason" text NOT NULL,
	"evidence" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "retained_suspensions" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"thread_id" uuid,
	"sender_id" uuid,
	"item_id" uuid,
	"item_name" text,
	"other_item_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"expiries" timestamp with time zone[] NOT NULL,
	CONSTRAINT "rate_limits_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sync_checkpoints" (
	"owner_id" uuid NOT NULL,
	"checkpoint" uuid NOT NULL,
	"replaced_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sync_checkpoints_owner_id_checkpoint_pk" PRIMARY KEY("owner_id","checkpoint")
);
--> statement-breakpoint
CREATE TABLE "sync_entries" (
	"owner_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"removal" text,
	CONSTRAINT "sync_entries_owner_id_item_id_pk" PRIMARY KEY("owner_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"owner_id" uuid NOT NULL,
	"blocked_user_id" uuid,
	"email_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_role" text NOT NULL,
	"text" varchar(1000) NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"request_key" text NOT NULL,
	CONSTRAINT "messages_sender_role" CHECK ("messages"."sender_role" in ('owner', 'checker'))
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flag_id" uuid,
	"owner_id" uuid,
	"checker_id" uuid,
	"last_message_sequence" bigint DEFAULT 0 NOT NULL,
	"unread_owner" integer DEFAULT 0 NOT NULL,
	"unread_checker" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "threads_two_participants" CHECK ("threads"."owner_id" <> "threads"."checker_id")
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid,
	"from_id" uuid NOT NULL,
	"to_id" uuid,
	"code" varchar(8) NOT NULL,
	"serials" varchar(40)[] NOT NULL,
	"keep_private" boolean NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "transfers_code_unique" UNIQUE("code"),
	CONSTRAINT "transfers_state" CHECK ("transfers"."state" in ('open', 'accepted', 'declined', 'expired', 'cancelled')),
	CONSTRAINT "transfers_two_parties" CHECK ("transfers"."from_id" <> "transfers"."to_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flag_index" ADD CONSTRAINT "flag_index_flag_id_flags_id_fk" FOREIGN KEY ("flag_id") REFERENCES "public"."flags"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_events" ADD CONSTRAINT "history_events_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_events" ADD CONSTRAINT "history_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_entries" ADD CONSTRAINT "service_entries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_tombstones" ADD CONSTRAINT "service_tombstones_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_members" ADD CONSTRAINT "kit_members_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_members" ADD CONSTRAINT "kit_members_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_accused_id_users_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_checkpoints" ADD CONSTRAINT "sync_checkpoints_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_entries" ADD CONSTRAINT "sync_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_flag_id_flags_id_fk" FOREIGN KEY ("flag_id") REFERENCES "public"."flags"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_checker_id_users_id_fk" FOREIGN KEY ("checker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_item_id_index" ON "files" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "flag_index_similarity_key_index" ON "flag_index" USING btree ("similarity_key");--> statement-breakpoint
CREATE INDEX "flag_index_alternate_key_index" ON "flag_index" USING btree ("alternate_key") WHERE "flag_index"."alternate_key" is not null;--> statement-breakpoint
CREATE INDEX "flags_incident_id_index" ON "flags" USING btree ("incident_id");--> statement-breakpoint
CREATE INDEX "flags_item_id_index" ON "flags" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "flags_one_active_per_item" ON "flags" USING btree ("item_id") WHERE "flags"."active";--> statement-breakpoint
CREATE INDEX "incidents_owner_id_index" ON "incidents" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "history_events_item_id_sequence_index" ON "history_events" USING btree ("item_id","sequence");--> statement-breakpoint
CREATE INDEX "history_events_actor_id_index" ON "history_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "items_owner_id_index" ON "items" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "items_deleted_at_index" ON "items" USING btree ("deleted_at") WHERE "items"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "items_unreminded_warranty_index" ON "items" USING btree ("warranty_end") WHERE "items"."warranty_end" is distinct from "items"."reminded_warranty_end";--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_open_per_item" ON "loans" USING btree ("item_id") WHERE "loans"."returned_at" is null;--> statement-breakpoint
CREATE INDEX "kit_members_item_id_index" ON "kit_members" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "kits_owner_id_index" ON "kits" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_accused_id_index" ON "reports" USING btree ("accused_id");--> statement-breakpoint
CREATE INDEX "reports_flag_id_index" ON "reports" USING btree ("flag_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_state_index" ON "notices" USING btree ("user_id","state");--> statement-breakpoint
CREATE INDEX "notices_thread_id_index" ON "notices" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "notices_sender_id_index" ON "notices" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "notices_item_id_index" ON "notices" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "sync_checkpoints_replaced_at_index" ON "sync_checkpoints" USING btree ("replaced_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_entries_owner_id_version_index" ON "sync_entries" USING btree ("owner_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "blocks_email_hash_owner_id_index" ON "blocks" USING btree ("email_hash","owner_id");--> statement-breakpoint
CREATE INDEX "blocks_owner_id_index" ON "blocks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "messages_thread_id_sequence_index" ON "messages" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_sender_role_request_key_index" ON "messages" USING btree ("thread_id","sender_role","request_key");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_one_per_flag_and_checker" ON "threads" USING btree ("flag_id","checker_id");--> statement-breakpoint
CREATE INDEX "threads_owner_id_index" ON "threads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "threads_checker_id_index" ON "threads" USING btree ("checker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_open_per_item" ON "transfers" USING btree ("item_id") WHERE "transfers"."state" = 'open';--> statement-breakpoint
CREATE INDEX "transfers_item_id_index" ON "transfers" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "transfers_from_id_index" ON "transfers" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "transfers_to_id_index" ON "transfers" USING btree ("to_id");