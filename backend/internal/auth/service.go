// Package auth implements sign-in, sessions and passwords.
package auth

import (
	"strings"
	"time"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/platform"
)

var (
	errInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials")
	errInactive           = apperror.New(apperror.Forbidden, "inactive")
	errSessionExpired     = apperror.New(apperror.Unauthenticated, "session_expired")
)

// Config holds the settings of the Service.
type Config struct {
	// TokenSecret signs access and refresh tokens.
	TokenSecret string
	// PublicURL is the base of the links in e-mails.
	PublicURL string
	// AppStoreURL and PlayStoreURL are where users get the app. Either may be empty.
	AppStoreURL, PlayStoreURL string
	// PasswordHashCost is the bcrypt cost; zero selects bcrypt's default.
	PasswordHashCost int
}

// Service authenticates users.
type Service struct {
	platform.Dependencies
	config        Config
	mailSender    mail.Sender
	signInLimiter *attemptLimiter
	forgotLimiter *attemptLimiter
	// decoyHash is compared for an unknown e-mail, so that the response time does not reveal accounts.
	decoyHash string
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies platform.Dependencies, config Config, mailSender mail.Sender) (*Service, error) {
	service := &Service{
		Dependencies:  dependencies,
		config:        config,
		mailSender:    mailSender,
		signInLimiter: newAttemptLimiter(dependencies.Now, 10, 200),
		forgotLimiter: newAttemptLimiter(dependencies.Now, 3, 60),
	}
	var err error
	if service.decoyHash, err = service.hashPassword("decoy password"); err != nil {
		return nil, err
	}
	jobs.RegisterHandler(dependencies.Jobs, service.sendPasswordMail)
	jobs.RegisterPeriodic(dependencies.Jobs, deleteExpiredTokensArgs{}, time.Hour, service.DeleteExpiredTokens)
	return service, nil
}

// NormalizeEmail returns the form in which e-mail addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
