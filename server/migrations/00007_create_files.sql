-- +goose Up
-- The content is in the file store, under id. upload_hash is the SHA-256 of the original upload.
CREATE TABLE files (
  id CHAR(36) NOT NULL PRIMARY KEY,
  club_id CHAR(36) NOT NULL,
  content_type VARCHAR(40) NOT NULL,
  width INT NOT NULL,
  height INT NOT NULL,
  size_bytes INT NOT NULL,
  upload_hash BINARY(32) NOT NULL,
  uploaded_at DATETIME(3) NOT NULL,
  KEY by_club (club_id),
  KEY by_upload_time (uploaded_at),
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
