-- Rows arrive in time order, so a block range index finds a period at almost no cost to a payment.
CREATE INDEX transactions_by_time ON transactions USING brin (created_at) WITH (autosummarize = on);
