import type {MigrationInterface, QueryRunner} from 'typeorm';

const PRODUCTS = `
  CREATE TABLE products (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    price_cents int NOT NULL CONSTRAINT products_price CHECK (price_cents > 0),
    active boolean NOT NULL,
    requires_prescription boolean NOT NULL,
    is_generic boolean NOT NULL,
    express_only boolean NOT NULL,
    category text NOT NULL CONSTRAINT products_category CHECK (category IN
      ('medicine', 'natural', 'skincare', 'dermocosmetic', 'vitamin', 'baby', 'personal_care')),
    sort_name text COLLATE "C" NOT NULL,
    search tsvector NOT NULL,
    formula text COLLATE "C",
    sku text NOT NULL,
    barcode text[] NOT NULL,
    name text NOT NULL,
    brand text NOT NULL,
    presentation text NOT NULL,
    image_urls text[] NOT NULL,
    active_ingredient text,
    strength text,
    form text,
    description text NOT NULL,
    tags text[] NOT NULL
  );
  CREATE UNIQUE INDEX products_sku ON products (upper(sku) text_pattern_ops);
  CREATE INDEX products_search ON products USING gin (search);
  CREATE INDEX products_by_name ON products (sort_name, id, active);
  CREATE INDEX products_by_filters ON products (active, category, requires_prescription);
  CREATE INDEX products_by_price ON products (price_cents, id);
  CREATE INDEX products_by_category_name ON products (category, sort_name, id) WHERE active;
  CREATE INDEX products_by_category_price ON products (category, price_cents, id) WHERE active;
  CREATE INDEX products_by_formula_price ON products (formula, price_cents, id) WHERE active;

  CREATE TABLE barcodes (
    key text COLLATE "C" PRIMARY KEY CONSTRAINT barcodes_key CHECK (key ~ '^[0-9]{14}$'),
    product_id uuid NOT NULL CONSTRAINT barcodes_product REFERENCES products
  );
  CREATE INDEX barcodes_by_product ON barcodes (product_id);

  CREATE TABLE images (
    hash text COLLATE "C" PRIMARY KEY,
    picture bytea NOT NULL,
    thumbnail bytea NOT NULL
  );

  CREATE TABLE favourites (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    product_id uuid CONSTRAINT favourites_product REFERENCES products,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, product_id)
  );

  CREATE TABLE import_runs (
    id uuid PRIMARY KEY,
    phase text NOT NULL,
    done int NOT NULL,
    total int NOT NULL,
    started_at timestamptz NOT NULL DEFAULT now()
  )`;

const SEARCH = `
  CREATE TABLE search_words (
    word text COLLATE "C" PRIMARY KEY,
    sound text COLLATE "C" NOT NULL,
    slip_keys text[] NOT NULL,
    uses int NOT NULL
  );
  CREATE INDEX search_words_by_sound ON search_words (sound);
  CREATE INDEX search_words_by_slip ON search_words USING gin (slip_keys);

  CREATE TABLE facets (
    category text,
    lexeme text COLLATE "C",
    kind text NOT NULL,
    name text NOT NULL,
    uses int NOT NULL,
    PRIMARY KEY (category, lexeme)
  )`;

const PLACES = `
  CREATE TABLE branches (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    address text NOT NULL DEFAULT '',
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    hours jsonb NOT NULL,
    time_zone text NOT NULL DEFAULT 'America/Mexico_City',
    phone text NOT NULL,
    slot_capacity int NOT NULL DEFAULT 6
      CONSTRAINT branches_slot_capacity CHECK (slot_capacity >= 0),
    is_fulfilment_centre boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    CONSTRAINT branches_position CHECK (lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180)
  );
  CREATE UNIQUE INDEX branches_one_centre ON branches (is_fulfilment_centre)
    WHERE is_fulfilment_centre;

  CREATE TABLE zones (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    postcode text COLLATE "C" NOT NULL CONSTRAINT zones_postcode UNIQUE
      CONSTRAINT zones_prefix CHECK (postcode ~ '^[0-9]{1,5}$'),
    zone_type text NOT NULL,
    branch_id uuid CONSTRAINT zones_branch REFERENCES branches,
    CONSTRAINT zones_type
      CHECK (zone_type = CASE WHEN branch_id IS NULL THEN 'national' ELSE 'express' END)
  );

  CREATE TABLE postcodes (
    postcode text COLLATE "C" PRIMARY KEY
      CONSTRAINT postcodes_digits CHECK (postcode ~ '^[0-9]{5}$'),
    city text,
    neighbourhoods text[] NOT NULL
  );

  CREATE TABLE stock (
    product_id uuid CONSTRAINT stock_product REFERENCES products,
    branch_id uuid CONSTRAINT stock_branch REFERENCES branches,
    qty int NOT NULL,
    reserved int NOT NULL DEFAULT 0,
    low_qty int,
    PRIMARY KEY (product_id, branch_id),
    CONSTRAINT stock_quantities CHECK (qty >= 0 AND reserved >= 0)
  ) WITH (fillfactor = 85);
  CREATE INDEX stock_by_branch ON stock (branch_id);
  CREATE INDEX stock_running_low ON stock (low_qty, product_id, branch_id) WHERE low_qty IS NOT NULL;

  CREATE FUNCTION set_low_qty() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    NEW.low_qty = CASE WHEN NEW.qty - NEW.reserved <= 5 THEN NEW.qty - NEW.reserved END;
    RETURN NEW;
  END $$;
  CREATE TRIGGER set_low_qty BEFORE INSERT OR UPDATE ON stock
    FOR EACH ROW EXECUTE FUNCTION set_low_qty()`;

const OFFERS = `
  CREATE TABLE offers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    product_id uuid NOT NULL CONSTRAINT offers_product REFERENCES products,
    live_from timestamptz NOT NULL,
    live_until timestamptz NOT NULL,
    offer_price_cents int NOT NULL CONSTRAINT offers_price CHECK (offer_price_cents > 0),
    list_price_cents int NOT NULL,
    starts_at date NOT NULL,
    ends_at date NOT NULL,
    members_only boolean NOT NULL,
    product_active boolean NOT NULL,
    requires_prescription boolean NOT NULL,
    category text NOT NULL,
    CONSTRAINT offers_dates CHECK (starts_at <= ends_at AND live_from < live_until)
  );
  CREATE INDEX offers_by_product ON offers (product_id, live_until);
  CREATE INDEX offers_by_start ON offers (live_from, id);
  CREATE INDEX offers_by_end ON offers (live_until, live_from);
  CREATE INDEX offers_by_saving ON offers
    ((offer_price_cents::float8 / list_price_cents), product_id, live_until, live_from);
  CREATE INDEX offers_by_category_saving ON offers
    (category, (offer_price_cents::float8 / list_price_cents), product_id, live_until, live_from);
  CREATE INDEX offers_by_price ON offers
    (offer_price_cents, product_id, live_until, live_from, category, list_price_cents);
  CREATE INDEX offers_by_list_price ON offers
    (list_price_cents, product_id, live_until, live_from, category) WHERE members_only;

  CREATE FUNCTION offer_takes_product_facts() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    SELECT price_cents, category, active, requires_prescription
    INTO NEW.list_price_cents, NEW.category, NEW.product_active, NEW.requires_prescription
    FROM products WHERE id = NEW.product_id FOR SHARE;
    RETURN NEW;
  END $$;
  CREATE TRIGGER takes_product_facts BEFORE INSERT OR UPDATE OF product_id ON offers
    FOR EACH ROW EXECUTE FUNCTION offer_takes_product_facts();

  CREATE FUNCTION product_tells_offers() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE offers SET list_price_cents = NEW.price_cents, category = NEW.category,
      product_active = NEW.active, requires_prescription = NEW.requires_prescription
    WHERE product_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER tells_offers AFTER UPDATE ON products FOR EACH ROW
    WHEN ((OLD.price_cents, OLD.category, OLD.active, OLD.requires_prescription)
      <> (NEW.price_cents, NEW.category, NEW.active, NEW.requires_prescription))
    EXECUTE FUNCTION product_tells_offers();

  CREATE TABLE reward_rules (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    product_id uuid NOT NULL CONSTRAINT reward_rules_product REFERENCES products,
    buy_qty int NOT NULL,
    free_qty int NOT NULL,
    active boolean NOT NULL DEFAULT true,
    CONSTRAINT reward_rules_quantities CHECK (buy_qty > 0 AND free_qty > 0)
  );
  CREATE UNIQUE INDEX reward_rules_one_active ON reward_rules (product_id) WHERE active`;

export class Catalogue1799000000002 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const statements of [PRODUCTS, SEARCH, PLACES, OFFERS]) await runner.query(statements);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE reward_rules, offers, stock, postcodes, zones, branches, facets, search_words,
        import_runs, favourites, images, barcodes, products;
      DROP FUNCTION offer_takes_product_facts, product_tells_offers, set_low_qty`);
  }
}
