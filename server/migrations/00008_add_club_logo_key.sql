-- +goose Up
ALTER TABLE clubs ADD FOREIGN KEY (logo_file_id) REFERENCES files (id);
