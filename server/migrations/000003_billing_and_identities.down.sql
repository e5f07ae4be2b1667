DROP TABLE account_erasures, social_identities, subscriptions, billing_customers;
