-- +goose Up
-- past_at is when the cash night moves from the upcoming list to the past list.
CREATE TABLE cash_nights (
  id CHAR(36) NOT NULL PRIMARY KEY,
  club_id CHAR(36) NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  ends_at DATETIME(3) NULL,
  games JSON NOT NULL,
  status ENUM('planned', 'ongoing', 'ended', 'cancelled') NOT NULL,
  description TEXT NULL,
  past_at DATETIME(3) AS (
    CASE
      WHEN status = 'ongoing' THEN TIMESTAMP '9999-01-01 00:00:00'
      WHEN status = 'ended' THEN TIMESTAMP '1000-01-01 00:00:00'
      ELSE starts_at + INTERVAL 12 HOUR
    END
  ) STORED,
  KEY by_club_start (club_id, starts_at, id),
  KEY by_club_past_at (club_id, past_at, starts_at),
  KEY by_start (starts_at),
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
