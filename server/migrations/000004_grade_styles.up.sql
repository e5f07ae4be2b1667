-- A copy of the thumbnail's style, which never changes, so that analytics needs no join.
ALTER TABLE grades ADD COLUMN style_id text NOT NULL DEFAULT '';
UPDATE grades SET style_id = thumbnails.style_id FROM thumbnails
WHERE thumbnails.id = grades.thumbnail_id AND thumbnails.style_id <> '';

-- The trigger fills the column for every writer, so the copy cannot differ from the thumbnail.
CREATE FUNCTION copy_thumbnail_style() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.style_id := (SELECT style_id FROM thumbnails WHERE id = NEW.thumbnail_id);
    RETURN NEW;
END $$;
CREATE TRIGGER grades_style_trigger BEFORE INSERT ON grades FOR EACH ROW EXECUTE FUNCTION copy_thumbnail_style();

-- overall is a key, not an INCLUDE column, so that PostgreSQL deduplicates the entries.
CREATE INDEX grades_breakdown_index ON grades (user_id, platform, style_id, overall);
