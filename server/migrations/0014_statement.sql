-- The type's label and the counterparty's name, without case, accents or punctuation.
ALTER TABLE transactions ADD COLUMN search_text text COLLATE "C" NOT NULL DEFAULT '';

-- Every statement filter reads this one index and no table row, so a search adds no index to the
-- path of a payment.
DROP INDEX transactions_by_account;
CREATE INDEX transactions_by_account ON transactions (account_id, created_at, id)
    INCLUDE (amount_cents, transaction_type, direction, search_text);
