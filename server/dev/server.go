package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/rs/cors"

	"klover/server/dev/fakeplatform"
	"klover/server/dev/fakes"
	"klover/server/internal/app"
	"klover/server/internal/database"
	"klover/server/internal/files"
)

const (
	platformAPIKey = "dev-platform-key"
	sessionSecret  = "dev-session-secret-that-protects-nothing"
)

// runServer creates, migrates and seeds the database, then serves on listener until ctx ends.
func runServer(ctx context.Context, config settings, listener net.Listener, logOutput io.Writer) error {
	if err := database.Create(ctx, config.DatabaseURL); err != nil {
		return err
	}
	filesDirectory, err := config.getDatabaseFilesDirectory()
	if err != nil {
		return err
	}
	fileStore, err := files.NewDiskStore(filesDirectory)
	if err != nil {
		return err
	}
	devLogger := slog.New(slog.NewTextHandler(logOutput, nil))
	pushSender := fakes.NewPushSender(devLogger, time.Now().UnixMilli())

	server, err := app.New(ctx, app.Config{
		DatabaseURL:     config.DatabaseURL,
		RedisURL:        config.RedisURL,
		SessionSecret:   sessionSecret,
		PlatformAPIKeys: []string{platformAPIKey},
	}, app.Adapters{
		IDTokenVerifier: fakes.IDTokenVerifier{},
		Files:           fileStore,
		PushSender:      pushSender,
		Mailer:          fakes.Mailer{Logger: devLogger},
		Now:             time.Now,
		Logger:          slog.New(slog.NewTextHandler(logOutput, &slog.HandlerOptions{Level: config.LogLevel})),
	})
	if err != nil {
		return err
	}
	defer server.Close()

	if err := seedDatabase(ctx, config, fileStore, devLogger); err != nil {
		return err
	}
	platformPage, err := fakeplatform.NewHandler()
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.Handle("/", server.Handler())
	mux.Handle("GET /dev/", http.StripPrefix("/dev", platformPage))
	mux.Handle("GET /dev/pushes", pushSender)

	devLogger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return server.Run(ctx, listener, allowAnyOrigin(mux))
}

// allowAnyOrigin lets the browser preview, which Metro serves on another port, call handler.
func allowAnyOrigin(handler http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"*"},
		MaxAge:         int(time.Hour.Seconds()),
	}).Handler(handler)
}
