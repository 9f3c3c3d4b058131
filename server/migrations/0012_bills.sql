CREATE TABLE bill_lookups (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    terms jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX bill_lookups_by_expiry ON bill_lookups (expires_at);

CREATE TYPE bill_status AS ENUM ('scheduled', 'pending', 'paid', 'failed', 'cancelled');

-- A row changes only while its account is locked, except that a job leases next_attempt_at.
CREATE TABLE bills (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    status bill_status NOT NULL,
    terms jsonb NOT NULL,
    -- NULL for an open-amount bill, which can be paid any number of times.
    single_use_barcode text COLLATE "C" GENERATED ALWAYS AS
        (CASE WHEN terms ->> 'amountRange' IS NULL THEN terms ->> 'barcode' END) STORED,
    scheduled_for date,
    next_attempt_at timestamptz,
    failure_reason text,
    transaction_id uuid UNIQUE REFERENCES transactions,
    clearing_date date,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'scheduled') = (next_attempt_at IS NOT NULL)),
    CHECK (status <> 'scheduled' OR scheduled_for IS NOT NULL),
    CHECK (status = 'failed' OR (status IN ('pending', 'paid')) = (transaction_id IS NOT NULL))
);
CREATE INDEX bills_by_account ON bills (account_id, created_at, id);
CREATE INDEX bills_due ON bills (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE UNIQUE INDEX bills_paid_once ON bills (single_use_barcode)
    WHERE status IN ('pending', 'paid');
-- Per account: a schedule reserves nothing, so it must not stop another driver from paying.
CREATE UNIQUE INDEX bills_scheduled_once ON bills (account_id, single_use_barcode)
    WHERE status = 'scheduled';
