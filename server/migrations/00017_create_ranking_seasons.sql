-- +goose Up
CREATE TABLE ranking_seasons (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  club_id CHAR(36) NOT NULL,
  season VARCHAR(40) NOT NULL,
  row_count INT NOT NULL,
  published_at DATETIME(3) NOT NULL,
  UNIQUE KEY by_club (club_id, season),
  FOREIGN KEY (club_id) REFERENCES clubs (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
