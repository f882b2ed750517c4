ALTER TABLE "accounts" ADD COLUMN "legacy_salt" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "key_id" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "password_wrapped_key" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "recovery_wrapped_key" text;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "is_encrypted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "is_encrypted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "plaintext_by_account" ON "records" USING btree ("account_id") WHERE NOT is_encrypted;--> statement-breakpoint
-- A device now proves an old password or recovery code by sending the stored verifier, so each is
-- hashed again: a copy of this database must not open an account.
UPDATE "accounts" SET
	"legacy_salt" = split_part("password_hash", '$', 3),
	"password_hash" = translate(encode(sha256(convert_to(split_part("password_hash", '$', 4), 'UTF8')), 'base64'), '+/=', '-_'),
	"recovery_code_hash" = translate(encode(sha256(convert_to("recovery_code_hash", 'UTF8')), 'base64'), '+/=', '-_');
