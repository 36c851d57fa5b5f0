-- +goose Up
-- A row records that the reminder for this start time has been scheduled, by whichever instance.
CREATE TABLE reminders (
  event_id CHAR(36) NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  PRIMARY KEY (event_id, starts_at),
  KEY by_start (starts_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
