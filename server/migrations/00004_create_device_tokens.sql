-- +goose Up
CREATE TABLE device_tokens (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  session_id CHAR(36) NOT NULL,
  token VARBINARY(1024) NOT NULL,
  platform ENUM('ios', 'android') NOT NULL,
  locale VARCHAR(35) NOT NULL,
  UNIQUE KEY by_token (token),
  UNIQUE KEY by_session (session_id),
  FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
