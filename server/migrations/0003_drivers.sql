CREATE TABLE drivers (
    account_id uuid PRIMARY KEY REFERENCES accounts,
    name text NOT NULL,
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
    CHECK (access <> 'full' OR account_id IS NOT NULL)
);
CREATE INDEX sessions_by_account ON sessions (account_id) WHERE end_reason IS NULL;
