-- +goose Up
-- is_pending is NULL once decided, so the unique key allows one pending application per club.
CREATE TABLE applications (
  id CHAR(36) NOT NULL PRIMARY KEY,
  profile_id CHAR(36) NOT NULL,
  club_id CHAR(36) NOT NULL,
  note VARCHAR(300) NULL,
  status ENUM('pending', 'approved', 'rejected', 'withdrawn') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  decided_at DATETIME(3) NULL,
  is_pending BOOLEAN AS (IF(status = 'pending', TRUE, NULL)) STORED,
  UNIQUE KEY by_profile (profile_id, club_id, is_pending),
  KEY by_club (club_id, created_at, id),
  KEY by_club_status (club_id, status, created_at, id),
  FOREIGN KEY (profile_id) REFERENCES profiles (id),
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
