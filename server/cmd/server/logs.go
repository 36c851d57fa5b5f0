package main

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/go-sql-driver/mysql"
	"github.com/redis/go-redis/v9"
)

// redirectLibraryLogs keeps the log in one format. The drivers would write plain text to stderr.
func redirectLibraryLogs(logger *slog.Logger) {
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	// SetLogger fails only for a nil logger.
	_ = mysql.SetLogger(slog.NewLogLogger(logger.Handler(), slog.LevelWarn))
}

type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}
