CREATE TABLE drivers (
    account_id uuid PRIMARY KEY REFERENCES accounts,
    name text NOT NULL,
    -- The name without case, accents, spaces or punctuation.
    search_name text NOT NULL GENERATED ALWAYS AS
        (lower(regexp_replace(normalize(name, NFD), '[^A-Za-z]', '', 'g'))) STORED,
    cpf text COLLATE "C" NOT NULL,
    birth_date date NOT NULL,
    phone text COLLATE "C" NOT NULL,
    email text COLLATE "C" NOT NULL,
    address jsonb NOT NULL,
    terms_version text NOT NULL,
    -- The creation time of the newest notification that the driver has seen.
    notifications_read_until timestamptz NOT NULL DEFAULT 'epoch',
    -- False once the application is rejected or the account is closed.
    is_cpf_reserved boolean NOT NULL DEFAULT true,
    -- False once the account is closed.
    is_contact_reserved boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX drivers_by_cpf ON drivers (cpf) WHERE is_cpf_reserved;
CREATE UNIQUE INDEX drivers_by_phone ON drivers (phone) WHERE is_contact_reserved;
CREATE UNIQUE INDEX drivers_by_email ON drivers (email) WHERE is_contact_reserved;
-- Staff searches include closed accounts and rejected applications.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX drivers_by_search_name ON drivers USING gin (search_name gin_trgm_ops);
CREATE INDEX drivers_by_identifier ON drivers USING gin ((ARRAY[cpf, phone, email]));

-- Separate from accounts: a PIN check locks this row for a whole hash, and must not delay postings.
CREATE TABLE pins (
    account_id uuid PRIMARY KEY REFERENCES accounts,
    pin_hash text NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    lockout_count integer NOT NULL DEFAULT 0,
    locked_until timestamptz
);

CREATE TYPE session_access AS ENUM ('contact_verified', 'full');
CREATE TYPE session_end_reason AS ENUM
    ('signed_out', 'replaced', 'reported_stolen', 'ended_by_staff', 'account_closed');

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    -- NULL while the verified contact has no account.
    account_id uuid REFERENCES accounts,
    access session_access NOT NULL,
    end_reason session_end_reason,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    -- True once this session has been exchanged for a full one, and serves only a retry.
    is_exchanged boolean NOT NULL DEFAULT false,
    -- NULL when only the idle timeout applies.
    expires_at timestamptz,
    CHECK (access <> 'full' OR account_id IS NOT NULL)
);
CREATE INDEX sessions_by_account ON sessions (account_id) WHERE end_reason IS NULL;
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);

-- The contacts that a session has proved with a verification code.
CREATE TABLE session_contacts (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    contact text COLLATE "C" NOT NULL,
    id bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (session_id, id)
);
