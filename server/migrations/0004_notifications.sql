CREATE TYPE notification_category AS ENUM ('fuel', 'cashback', 'pix', 'bills', 'card', 'account');
CREATE TYPE notification_subject AS ENUM (
    'account', 'security', 'pin_recovery', 'transaction', 'fuel_order', 'fuel_reservation', 'bill',
    'card', 'ticket'
);

CREATE TABLE notifications (
    id uuid NOT NULL,
    -- No foreign key: accounts are never deleted, and the check would slow every payment.
    account_id uuid NOT NULL,
    category notification_category NOT NULL,
    subject_type notification_subject NOT NULL,
    subject_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    -- NULL once the push is sent or dropped.
    next_push_at timestamptz,
    PRIMARY KEY (account_id, created_at, id)
);
CREATE INDEX notifications_due ON notifications (next_push_at) WHERE next_push_at IS NOT NULL;
CREATE INDEX notifications_of_account_category ON notifications (account_id, created_at, id)
    WHERE category = 'account';

CREATE TABLE notification_preferences (
    account_id uuid PRIMARY KEY REFERENCES accounts,
    muted_categories notification_category[] NOT NULL
);

CREATE TYPE push_platform AS ENUM ('android', 'ios');

CREATE TABLE push_registrations (
    device_token text COLLATE "C" PRIMARY KEY,
    platform push_platform NOT NULL,
    account_id uuid NOT NULL UNIQUE REFERENCES accounts,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
