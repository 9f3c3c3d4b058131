CREATE TYPE fuel_type AS ENUM ('diesel_s10', 'diesel_s500', 'other');
CREATE TYPE fuel_order_status AS ENUM
    ('authorised', 'dispensing', 'settled', 'cancelled', 'expired', 'reversed');
CREATE TYPE fuel_order_party AS ENUM ('driver', 'station', 'staff', 'system');
CREATE TYPE cashback_status AS ENUM ('pending', 'credited', 'cancelled');

-- A row changes only while its account is locked. Its cashback is part of the row, so a settlement
-- or a reversal is one update.
CREATE TABLE fuel_orders (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    station_id uuid NOT NULL REFERENCES stations,
    hold_id uuid NOT NULL REFERENCES holds,
    pump_code text COLLATE "C" NOT NULL REFERENCES pumps,
    pump_number integer NOT NULL,
    confirmation_number text NOT NULL,
    status fuel_order_status NOT NULL DEFAULT 'authorised',
    authorised_fuel_type fuel_type NOT NULL,
    fuel_type fuel_type NOT NULL,
    max_cents bigint NOT NULL,
    shown_price_cents bigint,
    cashback_cents_per_litre bigint NOT NULL,
    litres_milli bigint,
    final_cents bigint,
    price_per_litre_cents bigint,
    transaction_id uuid REFERENCES transactions,
    cashback_cents bigint NOT NULL DEFAULT 0,
    -- NULL when the order earns no cashback.
    cashback_status cashback_status,
    cashback_credit_at timestamptz,
    cashback_transaction_id uuid REFERENCES transactions,
    ended_by fuel_order_party,
    end_reason text,
    odometer_km integer,
    is_full_tank boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    started_at timestamptz,
    settled_at timestamptz,
    -- When an open order next expires, opens a ticket or is cancelled. NULL once it has ended.
    deadline_at timestamptz,
    CONSTRAINT open_order_has_deadline
        CHECK ((status IN ('authorised', 'dispensing')) = (deadline_at IS NOT NULL)),
    CONSTRAINT settled_order_has_transaction
        CHECK ((status IN ('settled', 'reversed')) = (transaction_id IS NOT NULL)),
    CONSTRAINT hold_covers_settlement CHECK (final_cents <= max_cents),
    CONSTRAINT volume_is_plausible
        CHECK (litres_milli BETWEEN 1 AND LEAST(3000000, final_cents * 10)),
    CONSTRAINT cashback_is_capped CHECK (cashback_cents BETWEEN 0 AND litres_milli / 100)
);
CREATE UNIQUE INDEX fuel_orders_authorised_by_account ON fuel_orders (account_id)
    WHERE status = 'authorised';
CREATE UNIQUE INDEX fuel_orders_authorised_by_pump ON fuel_orders (pump_code)
    WHERE status = 'authorised';
CREATE INDEX fuel_orders_open_by_account ON fuel_orders (account_id) WHERE deadline_at IS NOT NULL;
CREATE INDEX fuel_orders_open_by_station ON fuel_orders (station_id, created_at, id)
    WHERE deadline_at IS NOT NULL;
CREATE INDEX fuel_orders_due ON fuel_orders (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX fuel_orders_cashback_due ON fuel_orders (cashback_credit_at)
    WHERE cashback_status = 'pending';
CREATE INDEX fuel_orders_by_account ON fuel_orders (account_id, settled_at, id);
CREATE INDEX fuel_orders_by_station ON fuel_orders (station_id, settled_at, id)
    WHERE settled_at IS NOT NULL;
CREATE INDEX fuel_orders_by_settlement_time ON fuel_orders (settled_at) WHERE status = 'settled';
CREATE UNIQUE INDEX fuel_orders_by_transaction ON fuel_orders (transaction_id)
    WHERE transaction_id IS NOT NULL;
CREATE UNIQUE INDEX fuel_orders_by_cashback_transaction ON fuel_orders (cashback_transaction_id)
    WHERE cashback_transaction_id IS NOT NULL;

CREATE TABLE trucks (
    account_id uuid PRIMARY KEY REFERENCES accounts,
    plate text,
    tank_litres integer NOT NULL CHECK (tank_litres > 0),
    fuel_type fuel_type NOT NULL CHECK (fuel_type <> 'other')
);
