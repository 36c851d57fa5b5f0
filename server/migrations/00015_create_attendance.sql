-- +goose Up
CREATE TABLE attendance (
  event_type ENUM('tournament', 'cash') NOT NULL,
  event_id CHAR(36) NOT NULL,
  membership_id CHAR(36) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (event_type, event_id, membership_id),
  KEY by_event_creation (event_type, event_id, created_at),
  KEY by_membership (membership_id),
  FOREIGN KEY (membership_id) REFERENCES memberships (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
