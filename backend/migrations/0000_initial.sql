CREATE TYPE "public"."hold_status" AS ENUM('none', 'held', 'recalled');--> statement-breakpoint
CREATE TYPE "public"."certificate_owner_type" AS ENUM('company', 'partner', 'customer', 'product');--> statement-breakpoint
CREATE TYPE "public"."certificate_type" AS ENUM('business_licence', 'device_trading_permit', 'device_trading_filing', 'production_permit', 'institution_permit', 'drug_trading_permit', 'permit_exemption', 'registration', 'gmp', 'authorization', 'other');--> statement-breakpoint
CREATE TYPE "public"."customer_stage" AS ENUM('prospect', 'active', 'dormant', 'lost');--> statement-breakpoint
CREATE TYPE "public"."customer_type" AS ENUM('hospital', 'distributor', 'pharmacy', 'clinic', 'other');--> statement-breakpoint
CREATE TYPE "public"."touchpoint_type" AS ENUM('visit', 'call', 'message', 'meeting', 'email');--> statement-breakpoint
CREATE TYPE "public"."opportunity_stage" AS ENUM('lead', 'qualified', 'quoted', 'negotiating', 'won', 'lost');--> statement-breakpoint
CREATE TYPE "public"."order_kind" AS ENUM('purchase', 'sales');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('draft', 'submitted', 'approved', 'fulfilled', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."partner_kind" AS ENUM('supplier', 'distributor', 'both');--> statement-breakpoint
CREATE TYPE "public"."credit_note_kind" AS ENUM('return', 'correction', 'close', 'cancel');--> statement-breakpoint
CREATE TYPE "public"."payment_kind" AS ENUM('payment', 'refund', 'reversal');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('bank', 'cash', 'cheque', 'other');--> statement-breakpoint
CREATE TYPE "public"."device_class" AS ENUM('I', 'II', 'III', 'drug');--> statement-breakpoint
CREATE TYPE "public"."sales_entry_kind" AS ENUM('order', 'return', 'close', 'cancel');--> statement-breakpoint
CREATE TYPE "public"."ticket_category" AS ENUM('general', 'quality_complaint', 'adverse_event');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('open', 'in_progress', 'closed');--> statement-breakpoint
CREATE TYPE "public"."stock_move_reason" AS ENUM('receive', 'ship', 'adjust', 'customer_return', 'supplier_return', 'dispose', 'opening_stock', 'correction');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('manager', 'sales', 'warehouse', 'finance', 'service');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"record_id" uuid NOT NULL,
	"parent_id" uuid,
	"action" text NOT NULL,
	"changes" jsonb NOT NULL,
	CONSTRAINT "audit_entries_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"product_id" uuid NOT NULL,
	"batch_no" text NOT NULL,
	"serial_no" text,
	"produced_on" date,
	"expires_on" date,
	"qty_on_hand" bigint DEFAULT 0 NOT NULL,
	"quarantined_qty" bigint DEFAULT 0 NOT NULL,
	"unit_cost_fen" bigint,
	"hold_status" "hold_status" DEFAULT 'none' NOT NULL,
	"hold_reason" text DEFAULT '' NOT NULL,
	"held_at" timestamp (3) with time zone,
	"hold_before_recall" jsonb,
	"search_key" text NOT NULL,
	CONSTRAINT "batches_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "batches_identity_unique" UNIQUE NULLS NOT DISTINCT("company_id","product_id","batch_no","serial_no"),
	CONSTRAINT "batches_qty_check" CHECK (quarantined_qty between 0 and qty_on_hand)
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"owner_type" "certificate_owner_type" NOT NULL,
	"customer_id" uuid,
	"partner_id" uuid,
	"product_id" uuid,
	"owner_id" uuid GENERATED ALWAYS AS (coalesce(customer_id, partner_id, product_id, company_id)) STORED NOT NULL,
	"type" "certificate_type" NOT NULL,
	"number" text NOT NULL,
	"issuer" text DEFAULT '' NOT NULL,
	"valid_from" date,
	"valid_to" date,
	"covered_classes" text[] DEFAULT '{}' NOT NULL,
	"scope_codes" text[] DEFAULT '{}' NOT NULL,
	"image_keys" text[] DEFAULT '{}' NOT NULL,
	"previous_certificate_id" uuid,
	"chain_id" uuid NOT NULL,
	"renewal_index" integer DEFAULT 0 NOT NULL,
	"verified_by" uuid,
	"verified_at" timestamp (3) with time zone,
	"archived_at" timestamp (3) with time zone,
	"search_key" text NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	CONSTRAINT "certificates_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "certificates_period_check" CHECK (valid_to > valid_from)
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"licence_no" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"time_zone" text DEFAULT 'Asia/Shanghai' NOT NULL,
	"near_expiry_days" integer DEFAULT 180 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"customer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"search_key" text NOT NULL,
	CONSTRAINT "contacts_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_pkey" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "passwords" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "passwords_pkey" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"token_version" integer NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refresh_tokens_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "refresh_tokens_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"region" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"social_credit_code" text DEFAULT '' NOT NULL,
	"payment_term_days" integer DEFAULT 30 NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"search_key" text NOT NULL,
	"balance_fen" bigint DEFAULT 0 NOT NULL,
	"type" "customer_type" DEFAULT 'other' NOT NULL,
	"stage" "customer_stage" DEFAULT 'prospect' NOT NULL,
	"owner_id" uuid,
	"credit_limit_fen" bigint,
	"last_order_at" timestamp (3) with time zone,
	"owner_changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_touchpoint_at" timestamp (3) with time zone,
	"last_touchpoint_type" "touchpoint_type",
	"next_follow_up" date,
	CONSTRAINT "customers_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "document_counters" (
	"company_id" uuid NOT NULL,
	"prefix" text NOT NULL,
	"year" integer NOT NULL,
	"last_number" integer NOT NULL,
	CONSTRAINT "document_counters_pkey" PRIMARY KEY("company_id","prefix","year")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"code_hash" text NOT NULL,
	"role" "user_role" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "invites_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invites_code_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"upload_hash" text NOT NULL,
	"format" text NOT NULL,
	"content" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "media_upload_unique" UNIQUE("company_id","uploaded_by","upload_hash")
);
--> statement-breakpoint
CREATE TABLE "operations" (
	"company_id" uuid NOT NULL,
	"op_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operations_pkey" PRIMARY KEY("company_id","op_id")
);
--> statement-breakpoint
CREATE TABLE "opportunities" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"customer_id" uuid NOT NULL,
	"owner_id" uuid,
	"title" text NOT NULL,
	"amount_fen" bigint DEFAULT 0 NOT NULL,
	"stage" "opportunity_stage" DEFAULT 'lead' NOT NULL,
	"lost_reason" text,
	"expected_close" date,
	"closed_on" date,
	CONSTRAINT "opportunities_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"unit_price_fen" bigint NOT NULL,
	"fulfilled_qty" integer DEFAULT 0 NOT NULL,
	"returned_qty" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "order_lines_qty_check" CHECK (fulfilled_qty between 0 and qty and returned_qty between 0 and fulfilled_qty)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"order_no" text NOT NULL,
	"kind" "order_kind" NOT NULL,
	"status" "order_status" DEFAULT 'draft' NOT NULL,
	"customer_id" uuid,
	"partner_id" uuid,
	"counterparty_id" uuid GENERATED ALWAYS AS (coalesce(customer_id, partner_id)) STORED NOT NULL,
	"counterparty" jsonb NOT NULL,
	"opportunity_id" uuid,
	"notes" text DEFAULT '' NOT NULL,
	"invoice_no" text DEFAULT '' NOT NULL,
	"is_opening_balance" boolean DEFAULT false NOT NULL,
	"total_fen" bigint NOT NULL,
	"paid_fen" bigint DEFAULT 0 NOT NULL,
	"credit_note_total_fen" bigint DEFAULT 0 NOT NULL,
	"fulfilled_fen" bigint DEFAULT 0 NOT NULL,
	"balance_fen" bigint GENERATED ALWAYS AS (total_fen - credit_note_total_fen - paid_fen) STORED NOT NULL,
	"due_fen" bigint GENERATED ALWAYS AS (greatest(fulfilled_fen - paid_fen, 0)) STORED NOT NULL,
	"due_on" date,
	"created_by" uuid NOT NULL,
	"approved_by" uuid,
	"approved_at" timestamp (3) with time zone,
	"approved_on" date,
	"credit_excess_fen" bigint DEFAULT 0 NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"termination_reason" text DEFAULT '' NOT NULL,
	"search_key" text NOT NULL,
	CONSTRAINT "orders_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "orders_number_unique" UNIQUE("company_id","order_no"),
	CONSTRAINT "orders_paid_check" CHECK (paid_fen between 0 and total_fen),
	CONSTRAINT "orders_credit_check" CHECK (credit_note_total_fen between 0 and total_fen),
	CONSTRAINT "orders_counterparty_check" CHECK ((kind = 'sales') = (customer_id is not null) and (kind = 'purchase') = (partner_id is not null))
);
--> statement-breakpoint
CREATE TABLE "partner_products" (
	"company_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	CONSTRAINT "partner_products_pkey" PRIMARY KEY("company_id","partner_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"region" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"social_credit_code" text DEFAULT '' NOT NULL,
	"payment_term_days" integer DEFAULT 30 NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"search_key" text NOT NULL,
	"balance_fen" bigint DEFAULT 0 NOT NULL,
	"kind" "partner_kind" DEFAULT 'supplier' NOT NULL,
	"category" text DEFAULT '' NOT NULL,
	"contact_name" text DEFAULT '' NOT NULL,
	CONSTRAINT "partners_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "credit_notes" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" "credit_note_kind" NOT NULL,
	"amount_fen" bigint NOT NULL,
	"issued_on" date NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "credit_notes_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" "payment_kind" DEFAULT 'payment' NOT NULL,
	"amount_fen" bigint NOT NULL,
	"paid_on" date NOT NULL,
	"method" "payment_method" DEFAULT 'bank' NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"reversed_payment_id" uuid,
	"reason" text DEFAULT '' NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "payments_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "payments_reversal_unique" UNIQUE("company_id","reversed_payment_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	"spec" text DEFAULT '' NOT NULL,
	"unit" text DEFAULT '' NOT NULL,
	"manufacturer" text DEFAULT '' NOT NULL,
	"registrant" text DEFAULT '' NOT NULL,
	"specialty" text DEFAULT '' NOT NULL,
	"device_class" "device_class",
	"catalog_code" text DEFAULT '' NOT NULL,
	"certificate_id" uuid,
	"udi_di" text DEFAULT '' NOT NULL,
	"price_fen" bigint DEFAULT 0 NOT NULL,
	"min_stock" integer DEFAULT 0 NOT NULL,
	"storage_conditions" text DEFAULT '' NOT NULL,
	"is_cold_chain" boolean DEFAULT false NOT NULL,
	"is_serialized" boolean DEFAULT false NOT NULL,
	"has_expiry" boolean DEFAULT true NOT NULL,
	"image_keys" text[] DEFAULT '{}' NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"search_key" text NOT NULL,
	"qty_on_hand" bigint DEFAULT 0 NOT NULL,
	"claimed_qty" bigint DEFAULT 0 NOT NULL,
	"saleable_by_expiry" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "products_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "products_sku_unique" UNIQUE("company_id","sku")
);
--> statement-breakpoint
CREATE TABLE "sales_lines" (
	"company_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"kind" "sales_entry_kind" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"posted_on" date NOT NULL,
	"order_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"amount_fen" bigint NOT NULL,
	CONSTRAINT "sales_lines_pkey" PRIMARY KEY("company_id","entry_id","line_index")
);
--> statement-breakpoint
CREATE TABLE "service_tickets" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ticket_no" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"batch_id" uuid,
	"issue" text NOT NULL,
	"category" "ticket_category" NOT NULL,
	"status" "ticket_status" NOT NULL,
	"assignee_id" uuid,
	"resolution" text DEFAULT '' NOT NULL,
	"created_by" uuid NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"search_key" text NOT NULL,
	CONSTRAINT "service_tickets_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_counts" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"document_no" text NOT NULL,
	"user_id" uuid NOT NULL,
	"lines" jsonb NOT NULL,
	CONSTRAINT "stock_counts_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_documents" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"document_no" text NOT NULL,
	"reason" "stock_move_reason" NOT NULL,
	"posted_on" date NOT NULL,
	"order_id" uuid,
	"user_id" uuid NOT NULL,
	"snapshot" jsonb NOT NULL,
	CONSTRAINT "stock_documents_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"document_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"order_id" uuid,
	"user_id" uuid NOT NULL,
	"order_line_id" uuid,
	"delta" integer NOT NULL,
	"reason" "stock_move_reason" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "stock_moves_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "touchpoints" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"customer_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "touchpoint_type" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"next_follow_up" date,
	CONSTRAINT "touchpoints_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"role" "user_role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"scope_version" integer DEFAULT 1 NOT NULL,
	"token_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "users_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_product_fkey" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_company_fkey" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_customer_fkey" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_partner_fkey" FOREIGN KEY ("company_id","partner_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_product_fkey" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_previous_fkey" FOREIGN KEY ("company_id","previous_certificate_id") REFERENCES "public"."certificates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_verifier_fkey" FOREIGN KEY ("company_id","verified_by") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_customer_fkey" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_company_fkey" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_owner_fkey" FOREIGN KEY ("company_id","owner_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_counters" ADD CONSTRAINT "document_counters_company_fkey" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_user_fkey" FOREIGN KEY ("company_id","used_by") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_fkey" FOREIGN KEY ("company_id","uploaded_by") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_customer_fkey" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_owner_fkey" FOREIGN KEY ("company_id","owner_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_fkey" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_fkey" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_fkey" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_partner_fkey" FOREIGN KEY ("company_id","partner_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_opportunity_fkey" FOREIGN KEY ("company_id","opportunity_id") REFERENCES "public"."opportunities"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_author_fkey" FOREIGN KEY ("company_id","created_by") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_approver_fkey" FOREIGN KEY ("company_id","approved_by") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_products" ADD CONSTRAINT "partner_products_partner_fkey" FOREIGN KEY ("company_id","partner_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_products" ADD CONSTRAINT "partner_products_product_fkey" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partners" ADD CONSTRAINT "partners_company_fkey" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD CONSTRAINT "credit_notes_order_fkey" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD CONSTRAINT "credit_notes_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_fkey" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_reversed_payment_fkey" FOREIGN KEY ("company_id","reversed_payment_id") REFERENCES "public"."payments"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_company_fkey" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_certificate_fkey" FOREIGN KEY ("company_id","certificate_id") REFERENCES "public"."certificates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_lines" ADD CONSTRAINT "sales_lines_order_fkey" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_tickets" ADD CONSTRAINT "tickets_customer_fkey" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_tickets" ADD CONSTRAINT "tickets_product_fkey" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_tickets" ADD CONSTRAINT "tickets_batch_fkey" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_tickets" ADD CONSTRAINT "tickets_assignee_fkey" FOREIGN KEY ("company_id","assignee_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_tickets" ADD CONSTRAINT "tickets_creator_fkey" FOREIGN KEY ("company_id","created_by") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_counts" ADD CONSTRAINT "stock_counts_document_fkey" FOREIGN KEY ("company_id","id") REFERENCES "public"."stock_documents"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_documents" ADD CONSTRAINT "stock_documents_order_fkey" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_documents" ADD CONSTRAINT "stock_documents_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_document_fkey" FOREIGN KEY ("company_id","document_id") REFERENCES "public"."stock_documents"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_batch_fkey" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_order_line_fkey" FOREIGN KEY ("company_id","order_line_id") REFERENCES "public"."order_lines"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "touchpoints" ADD CONSTRAINT "touchpoints_customer_fkey" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "touchpoints" ADD CONSTRAINT "touchpoints_user_fkey" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_fkey" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_sync_index" ON "audit_entries" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_created_index" ON "audit_entries" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_record_index" ON "audit_entries" USING btree ("company_id","record_id");--> statement-breakpoint
CREATE INDEX "audit_entries_parent_index" ON "audit_entries" USING btree ("company_id","parent_id");--> statement-breakpoint
CREATE INDEX "audit_entries_table_index" ON "audit_entries" USING btree ("company_id","table_name","created_at");--> statement-breakpoint
CREATE INDEX "batches_sync_index" ON "batches" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "batches_created_index" ON "batches" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "batches_stocked_index" ON "batches" USING btree ("company_id","product_id","expires_on","qty_on_hand","unit_cost_fen","id") WHERE qty_on_hand > 0;--> statement-breakpoint
CREATE INDEX "certificates_sync_index" ON "certificates" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "certificates_created_index" ON "certificates" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "certificates_owner_index" ON "certificates" USING btree ("company_id","owner_id");--> statement-breakpoint
CREATE INDEX "certificates_chain_index" ON "certificates" USING btree ("company_id","chain_id");--> statement-breakpoint
CREATE INDEX "certificates_expiry_index" ON "certificates" USING btree ("company_id","valid_to");--> statement-breakpoint
CREATE INDEX "certificates_unverified_index" ON "certificates" USING btree ("company_id") WHERE verified_at is null;--> statement-breakpoint
CREATE INDEX "certificates_images_index" ON "certificates" USING gin ("image_keys") WHERE image_keys <> '{}';--> statement-breakpoint
CREATE INDEX "contacts_sync_index" ON "contacts" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "contacts_created_index" ON "contacts" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "contacts_customer_index" ON "contacts" USING btree ("company_id","customer_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_family_index" ON "refresh_tokens" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "customers_sync_index" ON "customers" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "customers_created_index" ON "customers" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "customers_owner_index" ON "customers" USING btree ("company_id","owner_id","id");--> statement-breakpoint
CREATE INDEX "customers_name_index" ON "customers" USING btree ("company_id",lower("name"));--> statement-breakpoint
CREATE INDEX "customers_credit_code_index" ON "customers" USING btree ("company_id",lower("social_credit_code"));--> statement-breakpoint
CREATE INDEX "invites_sync_index" ON "invites" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "invites_created_index" ON "invites" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "opportunities_sync_index" ON "opportunities" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "opportunities_created_index" ON "opportunities" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "opportunities_customer_index" ON "opportunities" USING btree ("company_id","customer_id");--> statement-breakpoint
CREATE INDEX "opportunities_stage_index" ON "opportunities" USING btree ("company_id","stage","closed_on");--> statement-breakpoint
CREATE INDEX "order_lines_order_index" ON "order_lines" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "order_lines_product_index" ON "order_lines" USING btree ("company_id","product_id");--> statement-breakpoint
CREATE INDEX "orders_sync_index" ON "orders" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "orders_created_index" ON "orders" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_counterparty_index" ON "orders" USING btree ("company_id","counterparty_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_customer_index" ON "orders" USING btree ("company_id","customer_id");--> statement-breakpoint
CREATE INDEX "orders_waiting_index" ON "orders" USING btree ("company_id","kind","status") WHERE status in ('submitted', 'approved');--> statement-breakpoint
CREATE INDEX "orders_owed_index" ON "orders" USING btree ("company_id","kind","customer_id","status","due_on","due_fen","balance_fen") WHERE balance_fen > 0;--> statement-breakpoint
CREATE INDEX "partner_products_product_index" ON "partner_products" USING btree ("company_id","product_id");--> statement-breakpoint
CREATE INDEX "partners_sync_index" ON "partners" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "partners_created_index" ON "partners" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "credit_notes_sync_index" ON "credit_notes" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "credit_notes_created_index" ON "credit_notes" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "credit_notes_order_index" ON "credit_notes" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "credit_notes_issued_index" ON "credit_notes" USING btree ("company_id","issued_on");--> statement-breakpoint
CREATE INDEX "payments_sync_index" ON "payments" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "payments_created_index" ON "payments" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_order_index" ON "payments" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "products_sync_index" ON "products" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "products_created_index" ON "products" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "products_low_stock_index" ON "products" USING btree ("company_id") WHERE qty_on_hand < min_stock;--> statement-breakpoint
CREATE INDEX "products_images_index" ON "products" USING gin ("image_keys") WHERE image_keys <> '{}';--> statement-breakpoint
CREATE INDEX "products_certificate_index" ON "products" USING btree ("company_id","certificate_id");--> statement-breakpoint
CREATE INDEX "sales_lines_posted_index" ON "sales_lines" USING btree ("company_id","posted_on","kind","line_index","amount_fen","qty","customer_id","product_id");--> statement-breakpoint
CREATE INDEX "sales_lines_customer_index" ON "sales_lines" USING btree ("company_id","customer_id","posted_on");--> statement-breakpoint
CREATE INDEX "sales_lines_product_index" ON "sales_lines" USING btree ("company_id","product_id","posted_on");--> statement-breakpoint
CREATE INDEX "service_tickets_sync_index" ON "service_tickets" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "service_tickets_created_index" ON "service_tickets" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_customer_index" ON "service_tickets" USING btree ("company_id","customer_id");--> statement-breakpoint
CREATE INDEX "tickets_batch_index" ON "service_tickets" USING btree ("company_id","batch_id");--> statement-breakpoint
CREATE INDEX "tickets_status_index" ON "service_tickets" USING btree ("company_id","status");--> statement-breakpoint
CREATE INDEX "stock_counts_sync_index" ON "stock_counts" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "stock_counts_created_index" ON "stock_counts" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stock_documents_sync_index" ON "stock_documents" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "stock_documents_created_index" ON "stock_documents" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stock_documents_order_index" ON "stock_documents" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "stock_documents_posted_index" ON "stock_documents" USING btree ("company_id","posted_on");--> statement-breakpoint
CREATE INDEX "stock_moves_sync_index" ON "stock_moves" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "stock_moves_created_index" ON "stock_moves" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stock_moves_batch_index" ON "stock_moves" USING btree ("company_id","batch_id");--> statement-breakpoint
CREATE INDEX "stock_moves_product_index" ON "stock_moves" USING btree ("company_id","product_id","created_at");--> statement-breakpoint
CREATE INDEX "stock_moves_order_index" ON "stock_moves" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "stock_moves_line_index" ON "stock_moves" USING btree ("company_id","order_line_id");--> statement-breakpoint
CREATE INDEX "touchpoints_sync_index" ON "touchpoints" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "touchpoints_created_index" ON "touchpoints" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "touchpoints_customer_index" ON "touchpoints" USING btree ("company_id","customer_id","at");--> statement-breakpoint
CREATE INDEX "touchpoints_time_index" ON "touchpoints" USING btree ("company_id","at");--> statement-breakpoint
CREATE INDEX "users_sync_index" ON "users" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "users_created_index" ON "users" USING btree ("company_id","created_at","id");