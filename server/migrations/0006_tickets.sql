CREATE TYPE ticket_kind AS ENUM (
    'driver_report', 'late_settlement', 'price_deviation', 'long_fill_up', 'unknown_payment',
    'card_shortfall', 'closed_account_credit', 'conflicting_payment_result'
);
CREATE TYPE ticket_status AS ENUM ('open', 'answered', 'closed');

CREATE TABLE tickets (
    id uuid PRIMARY KEY,
    protocol_number bigint GENERATED ALWAYS AS IDENTITY (START 100001) UNIQUE,
    kind ticket_kind NOT NULL,
    status ticket_status NOT NULL DEFAULT 'open',
    account_id uuid NOT NULL REFERENCES accounts,
    transaction_id uuid REFERENCES transactions,
    fuel_order_id uuid,
    description text NOT NULL,
    has_answer boolean NOT NULL DEFAULT false,
    closing_reason text,
    created_at timestamptz NOT NULL,
    closed_at timestamptz,
    CHECK ((status = 'closed') = (closed_at IS NOT NULL))
);
-- Jobs and webhooks repeat, and the system reports each problem once.
CREATE UNIQUE INDEX tickets_by_subject ON tickets (kind, COALESCE(fuel_order_id, transaction_id))
    WHERE kind <> 'driver_report';
CREATE UNIQUE INDEX tickets_unclosed_reports ON tickets (account_id, transaction_id)
    WHERE kind = 'driver_report' AND status <> 'closed';
CREATE INDEX tickets_by_account ON tickets (account_id, created_at, id);
CREATE INDEX tickets_by_status ON tickets (status, created_at, id);
CREATE INDEX tickets_by_time ON tickets (created_at, id);

CREATE TABLE ticket_messages (
    id uuid NOT NULL,
    ticket_id uuid NOT NULL REFERENCES tickets,
    -- NULL in the driver's messages.
    staff_id uuid REFERENCES staff_members,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (ticket_id, created_at, id)
);

CREATE TYPE adjustment_status AS ENUM ('pending', 'approved', 'rejected');

CREATE TABLE adjustments (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    ticket_id uuid REFERENCES tickets,
    fuel_order_id uuid,
    direction transaction_direction NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    description text NOT NULL,
    reason text NOT NULL,
    status adjustment_status NOT NULL DEFAULT 'pending',
    requester_id uuid NOT NULL REFERENCES staff_members,
    reviewer_id uuid REFERENCES staff_members,
    rejection_reason text,
    transaction_id uuid UNIQUE REFERENCES transactions,
    created_at timestamptz NOT NULL,
    reviewed_at timestamptz,
    CHECK ((status = 'pending') = (reviewer_id IS NULL)),
    CHECK ((status = 'approved') = (transaction_id IS NOT NULL)),
    CONSTRAINT approver_is_not_requester CHECK (status <> 'approved' OR reviewer_id <> requester_id)
);
-- A repeated request cannot put the same adjustment in the queue twice.
CREATE UNIQUE INDEX adjustments_pending ON adjustments (account_id, direction, amount_cents)
    WHERE status = 'pending';
CREATE UNIQUE INDEX adjustments_by_fuel_order ON adjustments (fuel_order_id, direction)
    WHERE status <> 'rejected';
CREATE INDEX adjustments_by_account ON adjustments (account_id, created_at, id);
CREATE INDEX adjustments_by_time ON adjustments (created_at, id);
