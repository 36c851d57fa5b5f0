-- +goose Up
CREATE TABLE levels (
  tournament_id CHAR(36) NOT NULL,
  level_index INT NOT NULL,
  id CHAR(36) NOT NULL,
  kind ENUM('level', 'break') NOT NULL,
  duration_sec INT NOT NULL,
  small_blind BIGINT NULL,
  big_blind BIGINT NULL,
  ante BIGINT NULL,
  note VARCHAR(200) NULL,
  PRIMARY KEY (tournament_id, level_index),
  FOREIGN KEY (tournament_id) REFERENCES tournaments (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
