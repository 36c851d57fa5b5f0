-- +goose Up
-- The number of votes rows. An option without a row has none.
CREATE TABLE vote_counts (
  poll_id CHAR(36) NOT NULL,
  option_index INT NOT NULL,
  vote_count INT NOT NULL,
  PRIMARY KEY (poll_id, option_index),
  FOREIGN KEY (poll_id) REFERENCES polls (id) ON DELETE CASCADE ON UPDATE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
