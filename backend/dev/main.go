// Command dev runs the server for development: it creates and seeds its own database, prints e-mail
// to the console and accepts the browser preview's origin. It is not part of a release.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"tapshift/backend/dev/demo"
	"tapshift/backend/internal/application"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/services"
	"tapshift/backend/internal/storage"
)

const (
	defaultDatabaseURL   = "postgres://localhost:5432/tapshift_dev"
	defaultListenAddress = ":8080"
	photoDirectory       = "data/dev-photos"
	tokenSecret          = "tapshift-development-token-secret"
)

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first")
	accountsPath := flag.String("accounts", "../dev/accounts.json", "path of the file with the test logins")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *shouldReset, *accountsPath)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, shouldReset bool, accountsPath string) error {
	listenAddress := cmp.Or(os.Getenv("LISTEN_ADDR"), defaultListenAddress)
	_, port, err := net.SplitHostPort(listenAddress)
	if err != nil {
		return fmt.Errorf("parse LISTEN_ADDR: %w", err)
	}
	logins, err := demo.LoadLogins(accountsPath)
	if err != nil {
		return err
	}
	photoStore, err := storage.NewDiskStore(photoDirectory)
	if err != nil {
		return err
	}
	if err := demo.StorePhotos(ctx, photoStore); err != nil {
		return fmt.Errorf("store the sample photos: %w", err)
	}
	db, err := openDatabase(ctx, cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL), shouldReset)
	if err != nil {
		return err
	}
	defer db.Close()

	app, err := application.New(db, application.Options{
		Options: services.Options{
			Auth:       auth.Config{TokenSecret: tokenSecret, PublicURL: "http://localhost:" + port, PasswordHashCost: bcrypt.MinCost},
			MailSender: consoleMailSender{},
			PhotoStore: photoStore,
		},
		Now:            time.Now,
		AllowedOrigins: []string{"localhost:*", "127.0.0.1:*"},
		// A line per request would scroll Expo's QR code out of the shared terminal.
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	seeder := demo.Seeder{Services: app.Services, Logins: logins}
	if err := seeder.SeedEmptyDatabase(ctx); err != nil {
		return fmt.Errorf("seed the database (run with -reset to start over): %w", err)
	}

	mux := http.NewServeMux()
	mux.Handle("POST /dev/organizations", newOrganizationHandler(seeder))
	mux.Handle("/", app.Handler)
	app.Handler = allowPreviewOrigins(mux)
	return app.Serve(ctx, listenAddress, "")
}

// consoleMailSender prints each message, so that its link can be opened.
type consoleMailSender struct{}

func (consoleMailSender) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("\nTo: %s\nSubject: %s\n\n%s\n\n", message.To, message.Subject, message.Body)
	return err
}
