CREATE TABLE verification_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    contact text COLLATE "C" NOT NULL,
    -- The session that asked to prove a further contact; NULL for a sign-in code.
    session_id uuid,
    code_hash bytea NOT NULL,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX verification_codes_by_contact ON verification_codes (contact);
CREATE INDEX verification_codes_by_session ON verification_codes (session_id);
CREATE INDEX verification_codes_by_time ON verification_codes (created_at);

CREATE TABLE verification_failures (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    contact text COLLATE "C" NOT NULL,
    requester_address text NOT NULL,
    -- Whether this failure locked the requester out.
    is_lockout boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX verification_failures_by_contact ON verification_failures (contact);
CREATE INDEX verification_failures_by_time ON verification_failures (created_at);

CREATE TYPE review_kind AS ENUM ('application', 'pin_recovery');
CREATE TYPE review_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled', 'completed');
CREATE TYPE identity_flag AS ENUM (
    'blurry_selfie', 'unreadable_document', 'face_mismatch', 'name_mismatch',
    'birth_date_mismatch', 'irregular_cpf', 'other'
);

CREATE TABLE identity_reviews (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    -- Not a foreign key, because a review is kept after its session is deleted.
    session_id uuid NOT NULL,
    kind review_kind NOT NULL,
    status review_status NOT NULL DEFAULT 'pending',
    selfie_id uuid NOT NULL,
    document_id uuid,
    -- NULL until the gateway reports the result of its identity check.
    flags identity_flag[],
    rejection_reason text,
    -- The outbox of identity checks. NULL once the gateway has the application.
    next_check_at timestamptz,
    -- The time at which an approved and unused PIN recovery lapses.
    expires_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'application') = (document_id IS NOT NULL)),
    CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE INDEX identity_reviews_by_account ON identity_reviews (account_id, created_at, id);
CREATE INDEX identity_reviews_by_session ON identity_reviews (session_id);
CREATE INDEX identity_reviews_pending ON identity_reviews (created_at, id) WHERE status = 'pending';
CREATE INDEX identity_reviews_due ON identity_reviews (next_check_at)
    WHERE next_check_at IS NOT NULL;

-- A row covers one CEP or a range of them. The narrowest matching row fills an address.
CREATE TABLE postal_codes (
    cep_range int4range NOT NULL,
    city text NOT NULL,
    district text,
    street text
);
CREATE INDEX postal_codes_by_range ON postal_codes USING spgist (cep_range);
