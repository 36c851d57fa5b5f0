-- +goose Up
-- The number of attendance rows of active members. An event without a row has none.
CREATE TABLE attendee_counts (
  event_type ENUM('tournament', 'cash') NOT NULL,
  event_id CHAR(36) NOT NULL,
  attendee_count INT NOT NULL,
  PRIMARY KEY (event_type, event_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
