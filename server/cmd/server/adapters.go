package main

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"klover/server/internal/app"
	"klover/server/internal/auth"
	"klover/server/internal/files"
	"klover/server/internal/mail"
	"klover/server/internal/push"
)

func newAdapters(ctx context.Context, config settings, logger *slog.Logger) (app.Adapters, error) {
	verifier, err := auth.NewGoogleVerifier(ctx, config.GoogleClientIDs, http.DefaultTransport)
	if err != nil {
		return app.Adapters{}, err
	}
	fileStore, err := newFileStore(config)
	if err != nil {
		return app.Adapters{}, err
	}
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host:     config.SMTPHost,
		Port:     int(config.SMTPPort),
		TLSMode:  config.SMTPTLS,
		Username: config.SMTPUsername,
		Password: config.SMTPPassword,
		From:     config.MailFrom,
		To:       config.ReportMailTo,
	})
	if err != nil {
		return app.Adapters{}, err
	}
	return app.Adapters{
		IDTokenVerifier: verifier,
		Files:           fileStore,
		PushSender:      push.NewRelay(config.PushRelayURL, config.IOSBundleID, logger),
		Mailer:          mailer,
		Now:             time.Now,
		Logger:          logger,
	}, nil
}

func newFileStore(config settings) (files.Store, error) {
	if config.S3Bucket == "" {
		return files.NewDiskStore(config.FilesDirectory)
	}
	return files.NewS3Store(files.S3Config{
		Endpoint:        config.S3Endpoint,
		Region:          config.S3Region,
		Bucket:          config.S3Bucket,
		AccessKeyID:     config.S3AccessKeyID,
		SecretAccessKey: config.S3SecretAccessKey,
	}), nil
}
