-- +goose Up
-- row_index orders a season by rank. membership_id is NULL for an anonymous player.
CREATE TABLE ranking_rows (
  season_id BIGINT NOT NULL,
  row_index INT NOT NULL,
  membership_id CHAR(36) NULL,
  player_rank INT NOT NULL,
  points DOUBLE NOT NULL,
  PRIMARY KEY (season_id, row_index),
  UNIQUE KEY by_membership (membership_id, season_id),
  FOREIGN KEY (season_id) REFERENCES ranking_seasons (id) ON DELETE CASCADE,
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
