CREATE TABLE "credit_txns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"external_ref" text,
	"description" text NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "credit_txns_external_ref_check" CHECK ((reason = 'free') = (external_ref is null)),
	CONSTRAINT "credit_txns_delta_check" CHECK ((reason, sign(delta)) in (('free', 1), ('purchase', 1), ('finalise', -1), ('refund', -1)))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"notify_email" text NOT NULL,
	"credits" integer DEFAULT 0 NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_credits_check" CHECK (credits >= 0)
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"last_client_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (coalesce(octet_length(items::text), 0)) STORED NOT NULL,
	"lease_id" uuid NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"completed_at" text,
	"share_token" text NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "inspections_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "inspections_share_token_unique" UNIQUE("share_token"),
	CONSTRAINT "inspections_lease_type_unique" UNIQUE("lease_id","owner_id","type")
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"last_client_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (coalesce(octet_length(template_snapshot::text), 0)) STORED NOT NULL,
	"property_id" uuid NOT NULL,
	"template_id" uuid,
	"landlord" jsonb NOT NULL,
	"tenants" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"rent_amount" numeric,
	"currency" text NOT NULL,
	"rent_frequency" text NOT NULL,
	"deposit_amount" numeric,
	"reminder_days" integer NOT NULL,
	"termination_date" date,
	"finalised_at" timestamp (3) with time zone,
	"credit_txn_id" uuid,
	"template_snapshot" jsonb,
	"property_snapshot" jsonb,
	"reminder_sent_at" timestamp (3) with time zone,
	CONSTRAINT "leases_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "leases_finalised_check" CHECK (num_nulls(finalised_at, credit_txn_id, template_snapshot, property_snapshot) in (0, 4))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"token" text NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "photos_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "photos_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"last_client_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (coalesce(octet_length(spaces::text), 0)) STORED NOT NULL,
	"name" text NOT NULL,
	"address_lines" jsonb NOT NULL,
	"type" text NOT NULL,
	"notes" text NOT NULL,
	"spaces" jsonb NOT NULL,
	CONSTRAINT "properties_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"last_client_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (coalesce(octet_length(terms::text), 0)) STORED NOT NULL,
	"name" text NOT NULL,
	"terms" jsonb NOT NULL,
	CONSTRAINT "templates_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "tombstones_owner_id_record_type_id_pk" PRIMARY KEY("owner_id","record_type","id")
);
--> statement-breakpoint
ALTER TABLE "credit_txns" ADD CONSTRAINT "credit_txns_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_lease_fk" FOREIGN KEY ("owner_id","lease_id") REFERENCES "public"."leases"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_property_fk" FOREIGN KEY ("owner_id","property_id") REFERENCES "public"."properties"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_inspection_fk" FOREIGN KEY ("owner_id","inspection_id") REFERENCES "public"."inspections"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credit_txns_owner_id_version_index" ON "credit_txns" USING btree ("owner_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_txns_free_unique" ON "credit_txns" USING btree ("owner_id") WHERE reason = 'free';--> statement-breakpoint
CREATE UNIQUE INDEX "credit_txns_purchase_unique" ON "credit_txns" USING btree ("external_ref") WHERE reason = 'purchase';--> statement-breakpoint
CREATE UNIQUE INDEX "credit_txns_finalise_unique" ON "credit_txns" USING btree ("owner_id","external_ref") WHERE reason = 'finalise';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "inspections_owner_id_version_index" ON "inspections" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "inspections_items_index" ON "inspections" USING gin ("items" jsonb_path_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "leases_owner_id_version_index" ON "leases" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "leases_property_id_index" ON "leases" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "leases_template_id_index" ON "leases" USING btree ("template_id");--> statement-breakpoint
CREATE INDEX "leases_reminder_index" ON "leases" USING gist (daterange(end_date - reminder_days, end_date, '[]')) WHERE finalised_at is not null and termination_date is null and reminder_sent_at is null;--> statement-breakpoint
CREATE INDEX "photos_owner_id_version_index" ON "photos" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "photos_inspection_id_index" ON "photos" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "properties_owner_id_version_index" ON "properties" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "templates_owner_id_version_index" ON "templates" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_version_index" ON "tombstones" USING btree ("owner_id","version");