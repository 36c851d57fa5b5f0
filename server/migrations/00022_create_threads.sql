-- +goose Up
-- The row is created with the membership. club_id repeats the membership's for the by_club key.
CREATE TABLE threads (
  id CHAR(36) NOT NULL PRIMARY KEY,
  membership_id CHAR(36) NOT NULL,
  club_id CHAR(36) NOT NULL,
  reported BOOLEAN NOT NULL DEFAULT FALSE,
  last_activity_at DATETIME(3) NOT NULL,
  last_message_id CHAR(36) NULL,
  UNIQUE KEY by_membership (membership_id),
  KEY by_club (club_id, last_activity_at, id),
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE CASCADE,
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
