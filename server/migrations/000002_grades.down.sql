DROP TABLE comparisons, grades;
DROP DOMAIN score;
