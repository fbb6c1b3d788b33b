// Package services constructs the feature services that the API, the web platform and the command line share.
package services

import (
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/finance"
	"tapshift/backend/internal/issuereport"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/overview"
	"tapshift/backend/internal/payroll"
	"tapshift/backend/internal/platform"
	"tapshift/backend/internal/schedule"
	"tapshift/backend/internal/storage"
	"tapshift/backend/internal/timeclock"
)

// Options holds the settings and adapters that an entry point hands in.
type Options struct {
	Auth       auth.Config
	MailSender mail.Sender
	PhotoStore storage.Store
}

// Services holds one service per feature.
type Services struct {
	platform.Dependencies
	Auth          *auth.Service
	Organization  *organization.Service
	Notifications *notification.Service
	Schedule      *schedule.Service
	TimeClock     *timeclock.Service
	Payroll       *payroll.Service
	Overview      *overview.Service
	Finance       *finance.Service
	IssueReports  *issuereport.Service
}

// New constructs the services, which register their jobs with dependencies.Jobs.
func New(dependencies platform.Dependencies, options Options) (*Services, error) {
	authService, err := auth.NewService(dependencies, options.Auth, options.MailSender)
	if err != nil {
		return nil, err
	}
	notifications := notification.NewService(dependencies, options.MailSender)
	return &Services{
		Dependencies:  dependencies,
		Auth:          authService,
		Organization:  organization.NewService(dependencies, authService),
		Notifications: notifications,
		Schedule:      schedule.NewService(dependencies, notifications),
		TimeClock:     timeclock.NewService(dependencies, notifications),
		Payroll:       payroll.NewService(dependencies),
		Overview:      overview.NewService(dependencies),
		Finance:       finance.NewService(dependencies),
		IssueReports:  issuereport.NewService(dependencies, notifications, options.PhotoStore),
	}, nil
}
