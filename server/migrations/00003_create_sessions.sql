-- +goose Up
CREATE TABLE sessions (
  id CHAR(36) NOT NULL PRIMARY KEY,
  profile_id CHAR(36) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY by_profile (profile_id),
  KEY by_expiry (expires_at),
  FOREIGN KEY (profile_id) REFERENCES profiles (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
