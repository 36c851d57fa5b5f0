-- +goose Up
-- past_at is when the tournament moves from the upcoming list to the past list.
CREATE TABLE tournaments (
  id CHAR(36) NOT NULL PRIMARY KEY,
  club_id CHAR(36) NOT NULL,
  title VARCHAR(200) NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  structure_name VARCHAR(120) NOT NULL,
  status ENUM('scheduled', 'registering', 'running', 'paused', 'finished', 'cancelled') NOT NULL,
  description TEXT NULL,
  starting_stack BIGINT NULL,
  late_registration_end_index INT NULL,
  ante_type ENUM('standard', 'bigBlind') NULL,
  past_at DATETIME(3) AS (
    CASE
      WHEN status IN ('running', 'paused') THEN TIMESTAMP '9999-01-01 00:00:00'
      WHEN status = 'finished' THEN TIMESTAMP '1000-01-01 00:00:00'
      ELSE starts_at + INTERVAL 12 HOUR
    END
  ) STORED,
  KEY by_club_start (club_id, starts_at, id),
  KEY by_club_past_at (club_id, past_at, starts_at),
  KEY by_status (status, club_id),
  KEY by_start (starts_at),
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
