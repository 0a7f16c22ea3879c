CREATE TABLE "fax_chunks" (
	"fax_id" text NOT NULL,
	"position" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "fax_chunks_fax_id_position_pk" PRIMARY KEY("fax_id","position")
);
--> statement-breakpoint
CREATE TABLE "faxes" (
	"id" text PRIMARY KEY NOT NULL,
	"install_id" uuid NOT NULL,
	"idempotency_key" text,
	"fingerprint" text NOT NULL,
	"to_number" text,
	"status" text NOT NULL,
	"error_message" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"call_id" text,
	"call_created_at" timestamp with time zone,
	"call_started" boolean DEFAULT false NOT NULL,
	CONSTRAINT "faxes_install_id_idempotency_key_unique" UNIQUE("install_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "usage" (
	"day" date NOT NULL,
	"account" text NOT NULL,
	"pages" integer NOT NULL,
	CONSTRAINT "usage_day_account_pk" PRIMARY KEY("day","account")
);
--> statement-breakpoint
ALTER TABLE "fax_chunks" ADD CONSTRAINT "fax_chunks_fax_id_faxes_id_fk" FOREIGN KEY ("fax_id") REFERENCES "public"."faxes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "faxes_created_at_index" ON "faxes" USING btree ("created_at");