CREATE TABLE "yearly_customer_sales" (
	"company_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"amount_fen" bigint NOT NULL,
	CONSTRAINT "yearly_customer_sales_pkey" PRIMARY KEY("company_id","year","customer_id")
);
--> statement-breakpoint
CREATE TABLE "yearly_product_sales" (
	"company_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" bigint NOT NULL,
	"amount_fen" bigint NOT NULL,
	CONSTRAINT "yearly_product_sales_pkey" PRIMARY KEY("company_id","year","product_id")
);
--> statement-breakpoint
CREATE FUNCTION add_yearly_sales() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO yearly_customer_sales AS stored (company_id, year, customer_id, amount_fen)
  SELECT company_id, extract(year FROM posted_on), customer_id, sum(amount_fen)
  FROM new_lines GROUP BY 1, 2, 3
  ON CONFLICT (company_id, year, customer_id)
  DO UPDATE SET amount_fen = stored.amount_fen + excluded.amount_fen;

  INSERT INTO yearly_product_sales AS stored (company_id, year, product_id, qty, amount_fen)
  SELECT company_id, extract(year FROM posted_on), product_id, sum(qty), sum(amount_fen)
  FROM new_lines GROUP BY 1, 2, 3
  ON CONFLICT (company_id, year, product_id)
  DO UPDATE SET qty = stored.qty + excluded.qty, amount_fen = stored.amount_fen + excluded.amount_fen;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_yearly_sales AFTER INSERT ON sales_lines
REFERENCING NEW TABLE AS new_lines
FOR EACH STATEMENT EXECUTE FUNCTION add_yearly_sales();
--> statement-breakpoint
INSERT INTO yearly_customer_sales (company_id, year, customer_id, amount_fen)
SELECT company_id, extract(year FROM posted_on), customer_id, sum(amount_fen)
FROM sales_lines GROUP BY 1, 2, 3 ORDER BY 1, 2;
--> statement-breakpoint
INSERT INTO yearly_product_sales (company_id, year, product_id, qty, amount_fen)
SELECT company_id, extract(year FROM posted_on), product_id, sum(qty), sum(amount_fen)
FROM sales_lines GROUP BY 1, 2, 3 ORDER BY 1, 2;
