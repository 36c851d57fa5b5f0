-- +goose Up
-- The number of results rows. A membership without a row has none.
CREATE TABLE result_counts (
  membership_id CHAR(36) NOT NULL PRIMARY KEY,
  result_count INT NOT NULL,
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
