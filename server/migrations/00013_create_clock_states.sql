-- +goose Up
CREATE TABLE clock_states (
  tournament_id CHAR(36) NOT NULL PRIMARY KEY,
  current_level_index INT NOT NULL,
  level_started_at DATETIME(3) NOT NULL,
  paused_remaining_sec INT NULL,
  updated_at DATETIME(3) NOT NULL,
  entry_count INT NULL,
  remaining_player_count INT NULL,
  total_chip_count BIGINT NULL,
  FOREIGN KEY (tournament_id) REFERENCES tournaments (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
