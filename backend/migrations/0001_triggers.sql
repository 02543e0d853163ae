-- clock_timestamp() is never earlier than the start of its transaction, which
-- the syncedAt of list responses relies on.
CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := clock_timestamp();
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  target_table text;
BEGIN
  FOR target_table IN
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'updated_at'
  LOOP
    EXECUTE format(
      'CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON %I
       FOR EACH ROW EXECUTE FUNCTION set_updated_at()', target_table);
  END LOOP;

  FOREACH target_table IN ARRAY
    ARRAY['audit_entries', 'credit_notes', 'payments', 'sales_lines', 'stock_counts', 'stock_documents', 'stock_moves']
  LOOP
    EXECUTE format(
      'CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON %I
       FOR EACH ROW EXECUTE FUNCTION reject_change()', target_table);
  END LOOP;
END $$;
