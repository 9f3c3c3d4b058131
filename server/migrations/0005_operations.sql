CREATE TYPE ticket_kind AS ENUM (
    'driver_report', 'late_settlement', 'price_deviation', 'long_fill_up', 'unknown_payment',
    'card_shortfall', 'closed_account_credit'
);

CREATE TABLE tickets (
    id uuid PRIMARY KEY,
    protocol_number bigint GENERATED ALWAYS AS IDENTITY (START 100001) UNIQUE,
    kind ticket_kind NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts,
    transaction_id uuid REFERENCES transactions,
    fuel_order_id uuid,
    description text NOT NULL,
    created_at timestamptz NOT NULL
);
-- Jobs and webhooks repeat, and the system reports each problem once.
CREATE UNIQUE INDEX tickets_by_subject ON tickets (kind, COALESCE(fuel_order_id, transaction_id))
    WHERE kind <> 'driver_report';
CREATE INDEX tickets_by_account ON tickets (account_id, created_at, id);
