// Command dev runs the server for development, with seed data, a stand-in for
// the club platform at /dev/, and fakes for Google, push and mail. It accepts
// any ID token, so it must never be deployed.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

type settings struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"mysql://root@127.0.0.1:3306/klover_dev"`
	RedisURL    string `env:"REDIS_URL"    envDefault:"redis://127.0.0.1:6379"`
	// The default address includes every interface, so that a phone on the same network can connect.
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:":8080"`
	// FilesDirectory gets one subdirectory for each database.
	FilesDirectory string `env:"FILES_DIRECTORY" envDefault:".dev-files"`
	// At "info" the server also logs every request. The fakes always log.
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	shouldReset := flag.Bool("reset", false, "delete the database, its files and its Redis keys, and exit")
	flag.Parse()
	if err := runCommand(*shouldReset); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(shouldReset bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	if shouldReset {
		return resetData(ctx, config)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.HTTPAddress)
	if err != nil {
		return err
	}
	return runServer(ctx, config, listener, os.Stderr)
}
