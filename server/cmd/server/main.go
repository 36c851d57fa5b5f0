// Command server is Kløver's production entry point. docs/deployment.md describes its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"klover/server/internal/app"
)

const metricsReadTimeout = 5 * time.Second

func main() {
	config, err := loadSettings(env.ToMap(os.Environ()))
	if err != nil {
		fmt.Fprintf(os.Stderr, "invalid settings:\n%v\n", err)
		os.Exit(2)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	redirectLibraryLogs(logger)
	if err := runServer(config, logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

// runServer serves until SIGINT or SIGTERM.
func runServer(config settings, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()

	adapters, err := newAdapters(ctx, config, logger)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, app.Config{
		DatabaseURL:     config.DatabaseURL,
		RedisURL:        config.RedisURL,
		SessionSecret:   config.SessionSecret,
		PlatformAPIKeys: config.PlatformAPIKeys,
	}, adapters)
	if err != nil {
		return err
	}
	defer server.Close()

	httpListener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	metricsListener, err := net.Listen("tcp", config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	logger.Info("listening", "http_address", httpListener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx, httpListener, server.Handler()) })
	group.Go(func() error { return serveMetrics(ctx, metricsListener, server.MetricsHandler()) })
	return group.Wait()
}

func serveMetrics(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadTimeout: metricsReadTimeout}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve metrics: %w", err)
	}
	return nil
}
