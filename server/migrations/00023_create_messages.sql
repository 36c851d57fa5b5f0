-- +goose Up
-- sequence_number is the server's order of messages.
CREATE TABLE messages (
  sequence_number BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  id CHAR(36) NOT NULL,
  thread_id CHAR(36) NOT NULL,
  sender ENUM('member', 'club') NOT NULL,
  body TEXT NOT NULL,
  sent_at DATETIME(3) NOT NULL,
  read_at DATETIME(3) NULL,
  UNIQUE KEY by_id (id),
  KEY by_thread (thread_id, sequence_number),
  KEY by_read_state (thread_id, sender, read_at),
  FOREIGN KEY (thread_id) REFERENCES threads (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
