// Package app wires the server together, and runs it until shutdown.
package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"klover/server/internal/auth"
	"klover/server/internal/database"
	"klover/server/internal/files"
	"klover/server/internal/jobs"
	"klover/server/internal/live"
	"klover/server/internal/mail"
	"klover/server/internal/member"
	"klover/server/internal/platform"
	"klover/server/internal/push"
	"klover/server/internal/store"
)

const (
	defaultMaxDatabaseConnections = 20
	defaultHeartbeatInterval      = 10 * time.Second
	defaultJobSweepInterval       = time.Second
	defaultReadHeaderTimeout      = 5 * time.Second
	defaultReadTimeout            = 30 * time.Second
	writeTimeout                  = time.Minute
	idleTimeout                   = 2 * time.Minute
	shutdownTimeout               = 25 * time.Second
	maxHeaderBytes                = 16 << 10
)

// Config holds the settings of an App. A zero number or duration selects the default.
type Config struct {
	DatabaseURL     string
	RedisURL        string
	SessionSecret   string
	PlatformAPIKeys []string

	MaxDatabaseConnections int
	// RequestBurst is how many requests one profile, or socket handshakes one session, may send at once.
	RequestBurst      int
	HeartbeatInterval time.Duration
	JobSweepInterval  time.Duration
	ReadHeaderTimeout time.Duration
	ReadTimeout       time.Duration
}

// Adapters are the parts that an entry point chooses. All are required.
type Adapters struct {
	IDTokenVerifier auth.IDTokenVerifier
	Files           files.Store
	PushSender      push.Sender
	Mailer          mail.Mailer
	Now             func() time.Time
	Logger          *slog.Logger
}

// App is one server instance.
type App struct {
	config      Config
	logger      *slog.Logger
	db          *sqlx.DB
	redis       *redis.Client
	sessions    *auth.Sessions
	hub         *live.Hub
	jobs        *jobs.Runner
	metrics     *metrics
	rateLimiter *rateLimiter
	member      *member.Handlers
	platform    *platform.Handlers
}

// New connects to MySQL and migrates the database, which must exist. The caller must call Close.
func New(ctx context.Context, config Config, adapters Adapters) (*App, error) {
	databaseConfig, err := database.ParseURL(config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		// The error of ParseURL can quote the URL with its password.
		return nil, errors.New("redis URL must have the form redis://user:password@host:port/database")
	}
	redisOptions.ContextTimeoutEnabled = true
	db, err := database.Open(databaseConfig)
	if err != nil {
		return nil, err
	}
	maxConnections := cmp.Or(config.MaxDatabaseConnections, defaultMaxDatabaseConnections)
	db.SetMaxOpenConns(maxConnections)
	db.SetMaxIdleConns(maxConnections)
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, db.Close())
	}

	// Servers on different databases can share one Redis, because its names carry this prefix.
	redisPrefix := databaseConfig.DBName + ":"
	redisClient := redis.NewClient(redisOptions)
	records := store.New(db, adapters.Now)
	sessions := auth.NewSessions(records, config.SessionSecret, adapters.Now)
	publisher := live.NewPublisher(redisClient, redisPrefix+"live", adapters.Logger)
	hub := live.NewHub(live.HubOptions{
		Store:             records,
		Sessions:          sessions,
		Redis:             redisClient,
		Channel:           redisPrefix + "live",
		HeartbeatInterval: cmp.Or(config.HeartbeatInterval, defaultHeartbeatInterval),
		Now:               adapters.Now,
		Logger:            adapters.Logger,
	})
	return &App{
		config:   config,
		logger:   adapters.Logger,
		db:       db,
		redis:    redisClient,
		sessions: sessions,
		hub:      hub,
		jobs: jobs.NewRunner(jobs.Options{
			Store:         records,
			Publisher:     publisher,
			Files:         adapters.Files,
			PushSender:    adapters.PushSender,
			Mailer:        adapters.Mailer,
			Redis:         redisClient,
			Queue:         redisPrefix + "jobs",
			SweepInterval: cmp.Or(config.JobSweepInterval, defaultJobSweepInterval),
			Logger:        adapters.Logger,
		}),
		metrics:     newMetrics(db.DB, records, hub),
		rateLimiter: newRateLimiter(cmp.Or(config.RequestBurst, defaultRequestBurst), adapters.Now),
		member: &member.Handlers{
			Store:           records,
			Files:           adapters.Files,
			Publisher:       publisher,
			Sessions:        sessions,
			IDTokenVerifier: adapters.IDTokenVerifier,
			Now:             adapters.Now,
		},
		platform: &platform.Handlers{Store: records, Files: adapters.Files, Publisher: publisher},
	}, nil
}

// Run serves handler, which is Handler or wraps it, and runs the jobs until ctx ends. It then
// finishes the requests and jobs in flight and closes the sockets.
func (a *App) Run(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: cmp.Or(a.config.ReadHeaderTimeout, defaultReadHeaderTimeout),
		ReadTimeout:       cmp.Or(a.config.ReadTimeout, defaultReadTimeout),
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.hub.Run(ctx)
		return nil
	})
	group.Go(func() error { return a.jobs.Run(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}

// Close releases the connections to MySQL and Redis.
func (a *App) Close() error { return errors.Join(a.db.Close(), a.redis.Close()) }
