-- +goose Up
-- announced_at is NULL until the post's publication has been announced.
CREATE TABLE news_posts (
  id CHAR(36) NOT NULL PRIMARY KEY,
  club_id CHAR(36) NOT NULL,
  title VARCHAR(200) NOT NULL,
  body MEDIUMTEXT NOT NULL,
  image_file_id CHAR(36) NULL,
  published_at DATETIME(3) NOT NULL,
  announced_at DATETIME(3) NULL,
  KEY by_club (club_id, published_at, id),
  KEY by_announcement (announced_at, published_at),
  KEY by_image_file (image_file_id),
  FOREIGN KEY (club_id) REFERENCES clubs (id),
  FOREIGN KEY (image_file_id) REFERENCES files (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
