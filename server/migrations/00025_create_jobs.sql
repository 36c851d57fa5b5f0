-- +goose Up
-- A row is written in the transaction of its cause, and deleted when its handler succeeds. A retried
-- push resumes after last_device_id.
CREATE TABLE jobs (
  id CHAR(36) NOT NULL PRIMARY KEY,
  kind VARCHAR(40) NOT NULL,
  club_id CHAR(36) NOT NULL,
  target_id CHAR(36) NULL,
  run_at DATETIME(3) NOT NULL,
  last_device_id BIGINT NOT NULL DEFAULT 0,
  failure_count INT NOT NULL DEFAULT 0,
  created_at DATETIME(3) NOT NULL,
  KEY by_run_at (run_at),
  KEY by_club (club_id, run_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
