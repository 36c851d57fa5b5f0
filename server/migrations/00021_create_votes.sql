-- +goose Up
CREATE TABLE votes (
  poll_id CHAR(36) NOT NULL,
  membership_id CHAR(36) NOT NULL,
  option_index INT NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (poll_id, membership_id),
  KEY by_membership (membership_id),
  FOREIGN KEY (poll_id) REFERENCES polls (id) ON DELETE CASCADE,
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
