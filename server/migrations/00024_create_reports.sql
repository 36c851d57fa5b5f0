-- +goose Up
-- Account deletion sets thread_id and text to NULL.
CREATE TABLE reports (
  id CHAR(36) NOT NULL PRIMARY KEY,
  club_id CHAR(36) NOT NULL,
  thread_id CHAR(36) NULL,
  reason ENUM('spam', 'harassment', 'other') NOT NULL,
  text TEXT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY by_creation (created_at, id),
  KEY by_club (club_id),
  KEY by_thread (thread_id),
  FOREIGN KEY (club_id) REFERENCES clubs (id),
  FOREIGN KEY (thread_id) REFERENCES threads (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
