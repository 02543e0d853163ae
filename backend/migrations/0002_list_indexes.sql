ALTER TABLE "payments" ADD COLUMN "customer_id" uuid;--> statement-breakpoint
ALTER TABLE "stock_documents" ADD COLUMN "customer_id" uuid;--> statement-breakpoint
-- The triggers would refuse these updates, and change updated_at.
ALTER TABLE payments DISABLE TRIGGER USER;--> statement-breakpoint
UPDATE payments SET customer_id = orders.customer_id
FROM orders
WHERE (orders.company_id, orders.id) = (payments.company_id, payments.order_id) AND orders.kind = 'sales';--> statement-breakpoint
ALTER TABLE payments ENABLE TRIGGER USER;--> statement-breakpoint
ALTER TABLE stock_documents DISABLE TRIGGER USER;--> statement-breakpoint
UPDATE stock_documents SET customer_id = orders.customer_id
FROM orders
WHERE (orders.company_id, orders.id) = (stock_documents.company_id, stock_documents.order_id) AND orders.kind = 'sales';--> statement-breakpoint
ALTER TABLE stock_documents ENABLE TRIGGER USER;--> statement-breakpoint
CREATE INDEX "batches_retained_index" ON "batches" USING btree ("company_id","updated_at","id") WHERE (qty_on_hand > 0 or hold_status <> 'none');--> statement-breakpoint
CREATE INDEX "customers_owner_sync_index" ON "customers" USING btree ("company_id","owner_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "customers_owner_created_index" ON "customers" USING btree ("company_id","owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "opportunities_retained_index" ON "opportunities" USING btree ("company_id","updated_at","id") WHERE stage not in ('won', 'lost');--> statement-breakpoint
CREATE INDEX "orders_retained_index" ON "orders" USING btree ("company_id","updated_at","id") WHERE (status in ('draft', 'submitted', 'approved') and closed_at is null or balance_fen <> 0);--> statement-breakpoint
CREATE INDEX "payments_customer_index" ON "payments" USING btree ("company_id","customer_id","created_at");--> statement-breakpoint
CREATE INDEX "stock_documents_customer_index" ON "stock_documents" USING btree ("company_id","customer_id");
