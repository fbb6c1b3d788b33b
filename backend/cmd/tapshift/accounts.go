package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"time"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/application"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/services"
)

func runCreateOrganization(ctx context.Context, args []string) error {
	var request organization.CreateRequest
	flags := flag.NewFlagSet("create-organization", flag.ContinueOnError)
	flags.StringVar(&request.Name, "name", "", "the organization's name")
	flags.StringVar(&request.Currency, "currency", "", "ISO 4217 code, for example EUR")
	flags.StringVar(&request.Timezone, "timezone", "", "IANA name, for example Europe/Berlin")
	flags.StringVar(&request.Locale, "locale", "en", "language of the owner and the positions: "+strings.Join(i18n.Locales, ", "))
	flags.StringVar(&request.OwnerName, "owner-name", "", "the owner's full name")
	flags.StringVar(&request.OwnerEmail, "owner-email", "", "the owner's e-mail address")
	if err := flags.Parse(args); err != nil {
		return err
	}
	return printLink(ctx, func(allServices *services.Services) (string, error) {
		result, err := allServices.Organization.CreateOrganization(ctx, request)
		return result.SetPasswordLink, describeFlagErrors(flags, err)
	})
}

func runResetPassword(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("reset-password", flag.ContinueOnError)
	email := flags.String("email", "", "the account's e-mail address")
	if err := flags.Parse(args); err != nil {
		return err
	}
	return printLink(ctx, func(allServices *services.Services) (string, error) {
		return allServices.Auth.IssueResetLink(ctx, *email)
	})
}

// printLink runs issueLink on services that neither serve requests nor send mail, and prints its result.
func printLink(ctx context.Context, issueLink func(*services.Services) (string, error)) error {
	config, err := loadConfig[linkConfig]()
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, config.Database)
	if err != nil {
		return err
	}
	defer db.Close()
	app, err := application.New(db, application.Options{
		Options: services.Options{Auth: auth.Config{PublicURL: config.PublicURL}},
		Now:     time.Now,
		Logger:  slog.Default(),
	})
	if err != nil {
		return err
	}
	link, err := issueLink(app.Services)
	if err != nil {
		return err
	}
	_, err = fmt.Println(link)
	return err
}

// describeFlagErrors rewrites a validation error, whose fields are named like the flags, as one line per flag.
func describeFlagErrors(flags *flag.FlagSet, err error) error {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	if !isAppError || len(appError.Fields) == 0 {
		return err
	}
	var problems []error
	for _, name := range slices.Sorted(maps.Keys(appError.Fields)) {
		invalidFlag := flags.Lookup(name)
		problems = append(problems, fmt.Errorf("invalid -%s %q: expected %s", name, invalidFlag.Value, invalidFlag.Usage))
	}
	return errors.Join(problems...)
}
