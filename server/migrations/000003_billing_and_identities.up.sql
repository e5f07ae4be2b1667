CREATE TABLE billing_customers (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    customer_ref      text NOT NULL UNIQUE,
    checkout_ref      text NOT NULL,
    requested_version bigint NOT NULL,
    synced_version    bigint NOT NULL,
    synced_at         timestamptz NOT NULL,
    page_opened_at    timestamptz NOT NULL
);

CREATE TABLE subscriptions (
    user_id               uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    provider_ref          text NOT NULL,
    plan                  text NOT NULL CHECK (plan IN ('creator', 'pro')),
    status                text NOT NULL CHECK (status IN ('active', 'past_due', 'canceled')),
    current_period_start  timestamptz NOT NULL,
    current_period_end    timestamptz NOT NULL,
    cancels_at_period_end boolean NOT NULL
);

CREATE TABLE social_identities (
    issuer        text NOT NULL,
    subject       text NOT NULL,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token text NOT NULL,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX social_identities_user_id_index ON social_identities (user_id);

-- A row outlives its user, and is deleted when the erasure is complete.
CREATE TABLE account_erasures (
    user_id       uuid PRIMARY KEY,
    email         text NOT NULL,
    customer_ref  text NOT NULL,
    checkout_ref  text NOT NULL,
    social_grants jsonb,
    requested_at  timestamptz NOT NULL
);
