package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/redis/go-redis/v9"

	"klover/server/dev/seed"
	"klover/server/internal/database"
	"klover/server/internal/files"
)

func (s settings) getDatabaseFilesDirectory() (string, error) {
	databaseConfig, err := database.ParseURL(s.DatabaseURL)
	if err != nil {
		return "", err
	}
	return filepath.Join(s.FilesDirectory, databaseConfig.DBName), nil
}

func seedDatabase(ctx context.Context, config settings, fileStore files.Store, logger *slog.Logger) error {
	databaseConfig, err := database.ParseURL(config.DatabaseURL)
	if err != nil {
		return err
	}
	db, err := database.Open(databaseConfig)
	if err != nil {
		return err
	}
	defer db.Close()

	isSeeded, err := seed.LoadIfEmpty(ctx, db, fileStore, time.Now())
	if isSeeded {
		logger.InfoContext(ctx, "seeded the database", "name", databaseConfig.DBName)
	}
	return err
}

// resetData deletes the database, its files and its Redis keys. None of them has to exist.
func resetData(ctx context.Context, config settings) error {
	databaseConfig, err := database.ParseURL(config.DatabaseURL)
	if err != nil {
		return err
	}
	if err := database.Drop(ctx, config.DatabaseURL); err != nil {
		return err
	}
	filesDirectory, err := config.getDatabaseFilesDirectory()
	if err != nil {
		return err
	}
	if err := os.RemoveAll(filesDirectory); err != nil {
		return err
	}
	return deleteRedisKeys(ctx, config.RedisURL, databaseConfig.DBName)
}

// deleteRedisKeys deletes the keys of the job queues, whose names start with "<databaseName>:".
func deleteRedisKeys(ctx context.Context, redisURL, databaseName string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()

	keys, err := client.Keys(ctx, "asynq:{"+databaseName+":*").Result()
	if err == nil && len(keys) > 0 {
		err = client.Del(ctx, keys...).Err()
	}
	if err != nil {
		return fmt.Errorf("delete Redis keys: %w", err)
	}
	return nil
}
