CREATE TYPE pix_key_type AS ENUM ('cpf', 'cnpj', 'phone', 'email', 'random');
CREATE TYPE pix_key_status AS ENUM ('registering', 'active', 'removed');

CREATE TABLE pix_keys (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    key_type pix_key_type NOT NULL CHECK (key_type <> 'cnpj'),
    -- NULL until the directory has generated a random key.
    value text COLLATE "C",
    status pix_key_status NOT NULL DEFAULT 'registering',
    -- When a job deletes the key from the directory, and then this row.
    deregister_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'active') = (deregister_at IS NULL)),
    CHECK (status <> 'active' OR value IS NOT NULL)
);
CREATE INDEX pix_keys_by_account ON pix_keys (account_id);
CREATE UNIQUE INDEX pix_keys_by_value ON pix_keys (value) WHERE status <> 'removed';
CREATE UNIQUE INDEX pix_keys_one_random ON pix_keys (account_id)
    WHERE key_type = 'random' AND status <> 'removed';
CREATE INDEX pix_keys_due ON pix_keys (deregister_at) WHERE deregister_at IS NOT NULL;

CREATE TYPE pix_lookup_bucket AS ENUM ('contact', 'identifier');

-- A token bucket, stored as the time at which it is full again.
CREATE TABLE pix_lookup_buckets (
    account_id uuid NOT NULL REFERENCES accounts,
    bucket pix_lookup_bucket NOT NULL,
    full_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, bucket)
);

CREATE TABLE pix_lookups (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    end_to_end_id text NOT NULL,
    destination jsonb NOT NULL,
    payment_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX pix_lookups_by_expiry ON pix_lookups (expires_at);

-- Each PIX that a driver sent. Its amount and status are those of its transaction.
CREATE TABLE pix_transfers (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    account_id uuid NOT NULL REFERENCES accounts,
    destination jsonb NOT NULL,
    is_to_individual boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX pix_transfers_by_account ON pix_transfers (account_id, created_at, transaction_id);

CREATE TYPE pix_limit_period AS ENUM ('daily', 'night');

-- An account with no row has the default limit. increase_cents applies from increase_at on.
CREATE TABLE pix_limits (
    account_id uuid NOT NULL REFERENCES accounts,
    period pix_limit_period NOT NULL,
    limit_cents bigint NOT NULL CHECK (limit_cents >= 0),
    increase_cents bigint CHECK (increase_cents > limit_cents),
    increase_at timestamptz,
    PRIMARY KEY (account_id, period),
    CHECK ((increase_cents IS NULL) = (increase_at IS NULL))
);
