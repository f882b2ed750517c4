CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"recovery_code_hash" text NOT NULL,
	"checkpoint" bigint DEFAULT 0 NOT NULL,
	"purged_through" bigint DEFAULT 0 NOT NULL,
	"byte_count" bigint DEFAULT 0 NOT NULL,
	"needs_media_sweep" boolean DEFAULT false NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"account_id" uuid NOT NULL,
	"checkpoint" bigint NOT NULL,
	CONSTRAINT "checkpoints_account_id_checkpoint_pk" PRIMARY KEY("account_id","checkpoint")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"account_id" uuid NOT NULL,
	"source" text NOT NULL,
	"pro" boolean NOT NULL,
	"expires_at" bigint,
	"checked_at" bigint NOT NULL,
	CONSTRAINT "entitlements_account_id_source_pk" PRIMARY KEY("account_id","source")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"file_name" uuid NOT NULL,
	"byte_count" bigint NOT NULL,
	"uploaded_at" bigint NOT NULL,
	CONSTRAINT "media_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"changed_at" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"type" text NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "records_id_account_id_type_pk" PRIMARY KEY("id","account_id","type")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "versions" (
	"account_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	CONSTRAINT "versions_account_id_version_id_pk" PRIMARY KEY("account_id","version_id")
);
--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_by_change" ON "records" USING btree ("account_id","changed_at") WHERE changed_at > 0;--> statement-breakpoint
CREATE INDEX "tombstones_by_change" ON "records" USING btree ("account_id","changed_at") WHERE deleted;--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");