DROP VIEW image_references;
DROP TABLE elements, profiles, thumbnails, backgrounds, reservations, jobs, usages, sessions, sign_in_codes, users;
