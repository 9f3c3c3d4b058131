-- Rows are kept for good, because a phone can stay offline for days. A committed row without a
-- response is a voided key.
CREATE TABLE idempotency_keys (
    account_id uuid NOT NULL REFERENCES accounts,
    key text COLLATE "C" NOT NULL,
    fingerprint bytea,
    response_status integer,
    response_body jsonb,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, key)
);

-- The outbox. A row commits with its debit; next_attempt_at is NULL once the result is known.
CREATE TABLE outgoing_payments (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    account_id uuid NOT NULL REFERENCES accounts,
    amount_cents bigint NOT NULL,
    instruction jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 1,
    next_attempt_at timestamptz,
    rejection_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX outgoing_payments_due ON outgoing_payments (next_attempt_at)
    WHERE next_attempt_at IS NOT NULL;

CREATE TABLE webhook_decisions (
    event_type text COLLATE "C" NOT NULL,
    external_id text COLLATE "C" NOT NULL,
    decision jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (event_type, external_id)
);
