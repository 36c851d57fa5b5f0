-- +goose Up
CREATE TABLE failed_join_attempts (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  profile_id CHAR(36) NOT NULL,
  attempted_at DATETIME(3) NOT NULL,
  KEY by_profile (profile_id, attempted_at),
  KEY by_time (attempted_at),
  FOREIGN KEY (profile_id) REFERENCES profiles (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
