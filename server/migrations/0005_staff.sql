CREATE TYPE staff_role AS ENUM ('analyst', 'admin');

CREATE TABLE staff_members (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    email text COLLATE "C" NOT NULL UNIQUE,
    role staff_role NOT NULL,
    password_hash text NOT NULL,
    has_temporary_password boolean NOT NULL DEFAULT false,
    is_active boolean NOT NULL DEFAULT true,
    -- A session is valid only while it holds this value, so an increment ends all of them.
    session_version integer NOT NULL DEFAULT 1,
    last_signed_in_at timestamptz,
    created_at timestamptz NOT NULL
);

-- The layout that tower-sessions-sqlx-store expects.
CREATE TABLE staff_sessions (
    id text PRIMARY KEY,
    data bytea NOT NULL,
    expiry_date timestamptz NOT NULL
);
CREATE INDEX staff_sessions_by_expiry ON staff_sessions (expiry_date);

-- Unknown addresses are counted too, so that throttling does not show who is a member.
CREATE TABLE staff_sign_in_attempts (
    email text COLLATE "C" PRIMARY KEY,
    attempt_count bigint NOT NULL,
    window_ends_at timestamptz NOT NULL
);
CREATE INDEX staff_sign_in_attempts_by_window_end ON staff_sign_in_attempts (window_ends_at);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff_members,
    action text NOT NULL,
    -- The action decides which table this id belongs to.
    subject_id uuid NOT NULL,
    reason text,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);
CREATE INDEX audit_entries_by_subject ON audit_entries (subject_id, created_at, id);
CREATE INDEX audit_entries_by_staff ON audit_entries (staff_id, created_at, id);
CREATE INDEX audit_entries_by_action ON audit_entries (action, created_at, id);
CREATE TRIGGER audit_entries_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    EXECUTE FUNCTION refuse_change();
