CREATE TABLE users (
    id           uuid PRIMARY KEY,
    email        text NOT NULL UNIQUE,
    plan         text NOT NULL CHECK (plan IN ('starter', 'creator', 'pro')),
    -- The billing cycle of a paid plan.
    period_start timestamptz,
    period_end   timestamptz,
    created_at   timestamptz NOT NULL,
    CHECK ((plan = 'starter') = (period_start IS NULL) AND (plan = 'starter') = (period_end IS NULL))
);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE usages (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    period_start timestamptz NOT NULL,
    action       text NOT NULL CHECK (action IN ('generation', 'grading', 'comparison')),
    used_count   integer NOT NULL,
    PRIMARY KEY (user_id, period_start, action)
);

CREATE TABLE jobs (
    -- Also the ID of the thumbnail, grade or comparison that the job creates.
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    action          text NOT NULL CHECK (action IN ('generation', 'grading', 'comparison')),
    idempotency_key text NOT NULL,
    request         jsonb NOT NULL,
    payload         jsonb NOT NULL,
    -- The latest attempt's reservation and deadline.
    reservation_id  uuid NOT NULL,
    deadline        timestamptz NOT NULL,
    status          text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    stage           text NOT NULL,
    error_code      text NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key)
);
CREATE INDEX jobs_unfinished_index ON jobs (user_id, status) WHERE status <> 'ready';

CREATE TABLE reservations (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    action       text NOT NULL,
    period_start timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);
CREATE INDEX reservations_user_index ON reservations (user_id);

-- What a generation's versions share. Brand values are copied, so they outlive the profile and the elements.
CREATE TABLE backgrounds (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    image_key  text NOT NULL,
    colors     jsonb NOT NULL,
    font_ids   jsonb NOT NULL,
    layers     jsonb NOT NULL,
    edit_count integer NOT NULL
);
CREATE INDEX backgrounds_user_index ON backgrounds (user_id);

CREATE TABLE thumbnails (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source            text NOT NULL CHECK (source IN ('generated', 'uploaded')),
    title             text NOT NULL DEFAULT '',
    prompt            text NOT NULL DEFAULT '',
    platform          text NOT NULL,
    style_id          text NOT NULL DEFAULT '',
    profile_id        uuid,
    element_ids       jsonb NOT NULL DEFAULT '[]',
    background_id     uuid REFERENCES backgrounds ON DELETE CASCADE,
    headline          text NOT NULL DEFAULT '',
    headline_position text NOT NULL DEFAULT '',
    headline_omitted  boolean NOT NULL DEFAULT false,
    width             integer NOT NULL,
    height            integer NOT NULL,
    image_key         text NOT NULL,
    preview_key       text NOT NULL,
    watermarked       boolean NOT NULL DEFAULT false,
    quality           text NOT NULL CHECK (quality IN ('standard', 'studio')),
    status            text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    created_at        timestamptz NOT NULL
);
-- The filter columns are keys, not INCLUDE columns, so that PostgreSQL tests them before it reads the row.
CREATE INDEX thumbnails_gallery_index ON thumbnails (user_id, status, created_at DESC, id DESC, platform, style_id, source);
CREATE INDEX thumbnails_background_index ON thumbnails (background_id);
CREATE INDEX thumbnails_failed_index ON thumbnails (created_at) WHERE status = 'failed';

CREATE TABLE profiles (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name        text NOT NULL,
    colors      jsonb NOT NULL,
    fonts       jsonb NOT NULL,
    mood        text NOT NULL,
    composition text NOT NULL,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL
);
CREATE INDEX profiles_user_index ON profiles (user_id);

CREATE TABLE elements (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('logo', 'overlay', 'motif')),
    image_key  text NOT NULL,
    default_on boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX elements_user_index ON elements (user_id);

-- Every file that a row refers to. The server removes files that are absent from this view, so a migration that adds
-- an image key column must add it here.
CREATE VIEW image_references (user_id, image_key) AS
    SELECT user_id, image_key FROM thumbnails
    UNION ALL SELECT user_id, preview_key FROM thumbnails
    UNION ALL SELECT user_id, image_key FROM elements
    UNION ALL SELECT user_id, image_key FROM backgrounds
    UNION ALL SELECT user_id, jsonb_path_query(layers, '$[*].imageKey') #>> '{}' FROM backgrounds;
