-- +goose Up
-- A member who leaves keeps the row, so that suspended_at outlasts leaving. Whatever a member does
-- in a club refers to this row, and account deletion cascades from it.
CREATE TABLE memberships (
  id CHAR(36) NOT NULL PRIMARY KEY,
  profile_id CHAR(36) NOT NULL,
  club_id CHAR(36) NOT NULL,
  messages_muted BOOLEAN NOT NULL DEFAULT FALSE,
  joined_at DATETIME(3) NOT NULL,
  suspended_at DATETIME(3) NULL,
  left_at DATETIME(3) NULL,
  status VARCHAR(9) AS (
    CASE
      WHEN left_at IS NOT NULL THEN 'left'
      WHEN suspended_at IS NOT NULL THEN 'suspended'
      ELSE 'active'
    END
  ) STORED,
  UNIQUE KEY by_profile (profile_id, club_id),
  KEY by_club (club_id, joined_at, id),
  FOREIGN KEY (profile_id) REFERENCES profiles (id),
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
