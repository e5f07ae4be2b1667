DROP TRIGGER grades_style_trigger ON grades;
DROP FUNCTION copy_thumbnail_style;
ALTER TABLE grades DROP COLUMN style_id;
