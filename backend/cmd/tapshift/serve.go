package main

import (
	"context"
	"flag"
	"log/slog"
	"time"

	"tapshift/backend/internal/application"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/services"
	"tapshift/backend/internal/storage"
)

func runServe(ctx context.Context, args []string) error {
	if err := flag.NewFlagSet("serve", flag.ContinueOnError).Parse(args); err != nil {
		return err
	}
	config, err := loadConfig[serveConfig]()
	if err != nil {
		return err
	}
	photoStore, err := storage.NewStore(config.Photos)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, config.Link.Database)
	if err != nil {
		return err
	}
	defer db.Close()
	app, err := application.New(db, application.Options{
		Options: services.Options{
			Auth: auth.Config{
				TokenSecret: config.TokenSecret, PublicURL: config.Link.PublicURL,
				AppStoreURL: config.AppStoreURL, PlayStoreURL: config.PlayStoreURL,
			},
			MailSender: mail.SMTPSender{Config: config.SMTP},
			PhotoStore: photoStore,
		},
		Now:            time.Now,
		Logger:         slog.Default(),
		TrustedProxies: config.TrustedProxies,
	})
	if err != nil {
		return err
	}
	return app.Serve(ctx, config.ListenAddress, config.MetricsAddress)
}

func runMigrate(ctx context.Context, args []string) error {
	if err := flag.NewFlagSet("migrate", flag.ContinueOnError).Parse(args); err != nil {
		return err
	}
	config, err := loadConfig[databaseConfig]()
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, config)
	if err != nil {
		return err
	}
	db.Close()
	return nil
}

func openMigratedDatabase(ctx context.Context, config databaseConfig) (*postgres.DB, error) {
	db, err := postgres.Connect(ctx, config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := db.Migrate(ctx); err != nil {
		db.Close()
		return nil, err
	}
	return db, nil
}
