-- +goose Up
-- membership_id is NULL for an anonymous player. starts_at repeats the tournament's for the
-- by_membership key.
CREATE TABLE results (
  tournament_id CHAR(36) NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  row_index INT NOT NULL,
  id CHAR(36) NOT NULL,
  membership_id CHAR(36) NULL,
  position INT NOT NULL,
  field_size INT NOT NULL,
  points DOUBLE NULL,
  PRIMARY KEY (tournament_id, row_index),
  UNIQUE KEY by_membership (membership_id, starts_at, tournament_id),
  KEY by_position (membership_id, position),
  FOREIGN KEY (tournament_id) REFERENCES tournaments (id),
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
