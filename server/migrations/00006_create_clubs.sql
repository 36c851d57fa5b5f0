-- +goose Up
-- The Danish collation sorts Æ, Ø and Å as Norwegian does. The two event counters let a list
-- report its totalCount without reading the club's history.
CREATE TABLE clubs (
  id CHAR(36) NOT NULL PRIMARY KEY,
  name VARCHAR(120) COLLATE utf8mb4_danish_ci NOT NULL,
  city VARCHAR(120) NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  listed_on_map BOOLEAN NOT NULL,
  publishes_rankings BOOLEAN NOT NULL,
  invite_code CHAR(8) NOT NULL,
  brand_color CHAR(7) NULL,
  address VARCHAR(300) NULL,
  logo_file_id CHAR(36) NULL,
  tournament_count INT NOT NULL DEFAULT 0,
  cash_night_count INT NOT NULL DEFAULT 0,
  UNIQUE KEY by_invite_code (invite_code),
  KEY by_name (name, id),
  KEY by_logo_file (logo_file_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
