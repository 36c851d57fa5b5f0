-- +goose Up
-- Account deletion sets deleted_at, and every nullable column to NULL.
CREATE TABLE profiles (
  id CHAR(36) NOT NULL PRIMARY KEY,
  google_subject VARBINARY(255) NULL,
  display_name VARCHAR(40) NULL,
  nickname VARCHAR(40) NULL,
  birth_date DATE NULL,
  player_code CHAR(12) NULL,
  created_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3) NULL,
  UNIQUE KEY by_google_subject (google_subject),
  UNIQUE KEY by_player_code (player_code)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
