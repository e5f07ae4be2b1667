CREATE DOMAIN score AS smallint CHECK (VALUE BETWEEN 0 AND 100);

CREATE TABLE grades (
    id                uuid PRIMARY KEY,
    -- Orders the grades that share a created_at.
    sequence_number   bigint GENERATED ALWAYS AS IDENTITY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    thumbnail_id      uuid NOT NULL REFERENCES thumbnails ON DELETE CASCADE,
    platform          text NOT NULL,
    brand_note        text NOT NULL,
    clickability      score NOT NULL,
    composition       score NOT NULL,
    color_harmony     score NOT NULL,
    readability       score NOT NULL,
    emotional_impact  score NOT NULL,
    brand_consistency score NOT NULL,
    overall           score NOT NULL,
    notes             jsonb NOT NULL,
    strengths         jsonb NOT NULL,
    suggestions       jsonb NOT NULL,
    rubric_version    integer NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX grades_thumbnail_index ON grades (thumbnail_id);
-- Analytics reads all of a user's grades in each of these orders, from the index alone.
CREATE INDEX grades_trend_index ON grades (user_id, created_at, sequence_number) INCLUDE (platform, overall);
CREATE INDEX grades_history_index ON grades (user_id, thumbnail_id, created_at DESC, sequence_number DESC) INCLUDE (overall);
-- Finds the best and the worst grade.
CREATE INDEX grades_ranking_index ON grades (user_id, overall, created_at, sequence_number);

CREATE TABLE comparisons (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    thumb_a_id uuid NOT NULL REFERENCES thumbnails ON DELETE CASCADE,
    thumb_b_id uuid NOT NULL REFERENCES thumbnails ON DELETE CASCADE,
    grade_a_id uuid NOT NULL UNIQUE REFERENCES grades ON DELETE CASCADE,
    grade_b_id uuid NOT NULL UNIQUE REFERENCES grades ON DELETE CASCADE,
    winner     text NOT NULL CHECK (winner IN ('A', 'B', 'tie')),
    reasons    jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (thumb_a_id <> thumb_b_id)
);
CREATE INDEX comparisons_user_index ON comparisons (user_id);
CREATE INDEX comparisons_thumb_a_index ON comparisons (thumb_a_id);
CREATE INDEX comparisons_thumb_b_index ON comparisons (thumb_b_id);
