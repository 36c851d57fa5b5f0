-- +goose Up
-- The row is created with the profile.
CREATE TABLE notification_preferences (
  profile_id CHAR(36) NOT NULL PRIMARY KEY,
  schedule BOOLEAN NOT NULL DEFAULT TRUE,
  live BOOLEAN NOT NULL DEFAULT TRUE,
  news BOOLEAN NOT NULL DEFAULT TRUE,
  messages BOOLEAN NOT NULL DEFAULT TRUE,
  FOREIGN KEY (profile_id) REFERENCES profiles (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
