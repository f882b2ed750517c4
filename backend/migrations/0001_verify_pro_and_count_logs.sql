CREATE TABLE "deletions" (
	"account_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" bigint
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL,
	"revoked_at" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_by_account" ON "purchases" USING btree ("account_id");--> statement-breakpoint
INSERT INTO "grants" ("account_id", "expires_at")
SELECT "account_id", "expires_at" FROM "entitlements" WHERE "pro" AND "source" = 'operator';--> statement-breakpoint
-- Phones reported Pro without proof. A report that a year's subscription can explain becomes a grant
-- of at most 30 days, in which the phone can be updated to send its proof. Any other is dropped.
INSERT INTO "grants" ("account_id", "expires_at")
SELECT "account_id", least(
	max(coalesce("expires_at", "checked_at" + 45 * 86400000::bigint)),
	(extract(epoch FROM now()) * 1000)::bigint + 30 * 86400000::bigint
)
FROM "entitlements"
WHERE "pro" AND "source" <> 'operator' AND coalesce("expires_at" - "checked_at", 0) <= 400 * 86400000::bigint
GROUP BY "account_id"
ON CONFLICT ("account_id") DO UPDATE SET "expires_at" = excluded."expires_at"
WHERE "grants"."expires_at" < excluded."expires_at";--> statement-breakpoint
DROP TABLE "entitlements";--> statement-breakpoint
-- An account's size now includes 128 bytes for each log entry, and files in whole blocks of 4096 bytes.
UPDATE "accounts" SET "byte_count" = "byte_count"
	+ 128 * (SELECT count(*) FROM "versions" WHERE "account_id" = "accounts"."id")
	+ 128 * (SELECT count(*) FROM "checkpoints" WHERE "account_id" = "accounts"."id")
	+ (SELECT coalesce(sum((4096 - "media"."byte_count" % 4096) % 4096), 0) FROM "media" WHERE "account_id" = "accounts"."id");
