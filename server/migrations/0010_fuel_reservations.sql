CREATE TYPE fuel_reservation_status AS ENUM ('open', 'redeemed', 'cancelled', 'expired');

-- A row changes only while its account is locked.
CREATE TABLE fuel_reservations (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    session_id uuid NOT NULL,
    hold_id uuid NOT NULL REFERENCES holds,
    code_hash bytea NOT NULL UNIQUE,
    fuel_type fuel_type NOT NULL,
    max_cents bigint NOT NULL,
    status fuel_reservation_status NOT NULL DEFAULT 'open',
    order_id uuid REFERENCES fuel_orders,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    CHECK ((status = 'redeemed') = (order_id IS NOT NULL))
);
CREATE UNIQUE INDEX fuel_reservations_open_by_account ON fuel_reservations (account_id)
    WHERE status = 'open';
CREATE INDEX fuel_reservations_due ON fuel_reservations (expires_at) WHERE status = 'open';

-- A redemption locks its station's row, so parallel guesses are counted one at a time.
CREATE TABLE redemption_limits (
    station_id uuid PRIMARY KEY REFERENCES stations,
    failure_count integer NOT NULL DEFAULT 0,
    window_ends_at timestamptz NOT NULL
);
