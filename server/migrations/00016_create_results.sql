-- +goose Up
-- membership_id is NULL for an anonymous player.
CREATE TABLE results (
  tournament_id CHAR(36) NOT NULL,
  row_index INT NOT NULL,
  id CHAR(36) NOT NULL,
  membership_id CHAR(36) NULL,
  position INT NOT NULL,
  field_size INT NOT NULL,
  points DOUBLE NULL,
  PRIMARY KEY (tournament_id, row_index),
  UNIQUE KEY by_membership (membership_id, tournament_id),
  FOREIGN KEY (tournament_id) REFERENCES tournaments (id),
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
