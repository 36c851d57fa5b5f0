-- +goose Up
CREATE TABLE polls (
  id CHAR(36) NOT NULL PRIMARY KEY,
  post_id CHAR(36) NOT NULL,
  question VARCHAR(300) NOT NULL,
  options JSON NOT NULL,
  closes_at DATETIME(3) NULL,
  UNIQUE KEY by_post (post_id),
  FOREIGN KEY (post_id) REFERENCES news_posts (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
