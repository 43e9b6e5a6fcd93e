package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/spf13/cobra"

	"lampwright/server/internal/auth"
	"lampwright/server/internal/config"
	"lampwright/server/internal/database"
	"lampwright/server/internal/event"
	"lampwright/server/internal/httpapi"
	"lampwright/server/internal/storage"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 30 * time.Second
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations and serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return serve(command.Context(), slog.New(slog.NewJSONHandler(os.Stdout, nil)))
		},
	}
}

func serve(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load[config.Server]()
	if err != nil {
		return err
	}
	authenticator, err := auth.NewAuthenticator(settings.JWTSecret)
	if err != nil {
		return err
	}
	store, err := storage.New(settings.Storage)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.Database.URL)
	if err != nil {
		return err
	}
	defer db.Close()
	events := event.NewHub()
	if err := events.Listen(settings.Database.URL, logger); err != nil {
		return err
	}
	defer events.Close()

	router, err := httpapi.NewRouter(
		&httpapi.Server{DB: db.DB, Store: store, Authenticator: authenticator, Events: events, Logger: logger, Now: time.Now},
		httpapi.RouterOptions{CORSOrigins: settings.CORSOrigins, TrustedProxies: settings.TrustedProxies},
	)
	if err != nil {
		return err
	}
	return serveUntilCancelled(ctx, settings.ListenAddress, router, logger)
}

// serveUntilCancelled serves handler until ctx is cancelled, then lets requests in flight finish.
func serveUntilCancelled(ctx context.Context, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      httpapi.RequestTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		logger.Info("shutting down")
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownContext)
	}
}
