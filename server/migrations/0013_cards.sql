CREATE TYPE card_kind AS ENUM ('virtual', 'physical');
CREATE TYPE card_status AS ENUM
    ('requested', 'shipped', 'inactive', 'active', 'frozen', 'cancelled');
CREATE TYPE card_shipping_status AS ENUM ('preparing', 'shipped', 'delivered', 'returned');

-- The processor keeps the card number and the card PIN.
CREATE TABLE cards (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    kind card_kind NOT NULL,
    status card_status NOT NULL DEFAULT 'requested',
    holder_name text NOT NULL,
    -- NULL until the processor has issued the card.
    last4 text CHECK (last4 ~ '^[0-9]{4}$'),
    delivery_address jsonb,
    shipping_status card_shipping_status,
    carrier text,
    tracking_code text,
    replaced_card_id uuid UNIQUE REFERENCES cards,
    -- The outbox: set while the processor has yet to issue or cancel the card.
    next_sync_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'physical') = (delivery_address IS NOT NULL)),
    CHECK ((kind = 'physical') = (shipping_status IS NOT NULL)),
    CHECK (status NOT IN ('active', 'frozen') OR last4 IS NOT NULL)
);
CREATE UNIQUE INDEX cards_current ON cards (account_id, kind) WHERE status <> 'cancelled';
CREATE INDEX cards_by_account ON cards (account_id, created_at);
CREATE INDEX cards_due ON cards (next_sync_at) WHERE next_sync_at IS NOT NULL;

CREATE TYPE card_operation_kind AS ENUM ('purchase', 'withdrawal');
CREATE TYPE card_authorisation_status AS ENUM
    ('held', 'declined', 'captured', 'reversed', 'expired');
CREATE TYPE card_decline_reason AS ENUM (
    'card_not_found', 'card_not_activated', 'card_frozen', 'card_cancelled', 'account_not_active',
    'incorrect_card_pin', 'incorrect_card_details', 'insufficient_funds', 'already_reversed'
);

-- The first of an authorisation, its capture and its reversal to arrive creates the row.
CREATE TABLE card_authorisations (
    card_id uuid NOT NULL REFERENCES cards,
    external_id text COLLATE "C" NOT NULL,
    account_id uuid NOT NULL,
    kind card_operation_kind NOT NULL,
    status card_authorisation_status NOT NULL,
    -- The first decision, which a repeat gets. NULL is an approval.
    decline_reason card_decline_reason,
    merchant_name text NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    captured_cents bigint NOT NULL DEFAULT 0,
    -- Deferred, because the statement that locks the account inserts this row before its hold.
    hold_id uuid REFERENCES holds DEFERRABLE INITIALLY DEFERRED,
    expires_at timestamptz,
    -- The debit of the first capture.
    transaction_id uuid REFERENCES transactions,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (external_id, card_id),
    CHECK ((status = 'held') = (hold_id IS NOT NULL)),
    CHECK ((status = 'held') = (expires_at IS NOT NULL)),
    CHECK ((status = 'captured') = (transaction_id IS NOT NULL))
);
CREATE INDEX card_authorisations_by_account
    ON card_authorisations (account_id, (hold_id IS NOT NULL), created_at);
CREATE INDEX card_authorisations_due ON card_authorisations (expires_at)
    WHERE expires_at IS NOT NULL;

-- The receipt details of a capture or a refund.
CREATE TABLE card_transactions (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    card_id uuid NOT NULL REFERENCES cards,
    merchant_city text
);
