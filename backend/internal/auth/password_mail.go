package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// passwordMailArgs holds no token: the job creates it, so that the queue stores no secret.
type passwordMailArgs struct {
	Email   string      `json:"email"`
	Purpose LinkPurpose `json:"purpose"`
	// FallbackLocale applies to a user who has not chosen a language.
	FallbackLocale string `json:"fallbackLocale"`
}

func (passwordMailArgs) Kind() string { return "send_password_mail" }

// RequestPasswordReset queues a reset e-mail. It does the same work for an unknown address, so
// neither the response nor its timing reveals accounts.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.ForgotPasswordRequest, clientIP string) error {
	request.Email = NormalizeEmail(request.Email)
	if err := validation.ValidateStruct(request); err != nil {
		return err
	}
	releaseAttempt, err := s.forgotLimiter.reserveAttempt(request.Email, clientIP)
	if err != nil {
		return err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		return s.Jobs.Enqueue(ctx, tx, passwordMailArgs{Email: request.Email, Purpose: PurposeReset, FallbackLocale: i18n.FromContext(ctx).Locale})
	})
	if err != nil {
		releaseAttempt()
	}
	return err
}

// EnqueueInvitations queues an invitation for each account with one of the normalized addresses.
func (s *Service) EnqueueInvitations(ctx context.Context, tx *postgres.Tx, emails ...string) error {
	fallbackLocale := i18n.FromContext(ctx).Locale
	argsList := make([]river.JobArgs, len(emails))
	for index, email := range emails {
		argsList[index] = passwordMailArgs{Email: email, Purpose: PurposeInvitation, FallbackLocale: fallbackLocale}
	}
	return s.Jobs.EnqueueMany(ctx, tx, argsList)
}

func (s *Service) sendPasswordMail(ctx context.Context, args passwordMailArgs) error {
	type recipient struct {
		ID                                    uuid.UUID
		DisplayName, Locale, OrganizationName string
	}
	user, err := postgres.QueryRow[recipient](ctx, s.DB, `
		SELECT users.id, display_name, coalesce(locale, $2) AS locale, organizations.name AS organization_name
		FROM users JOIN organizations ON organizations.id = org_id
		WHERE email = $1 AND active`, args.Email, args.FallbackLocale)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find recipient: %w", err)
	}
	link, err := s.IssuePasswordLink(ctx, s.DB, user.ID, args.Purpose)
	if err != nil {
		return err
	}
	localizer := i18n.NewLocalizer(user.Locale)
	params := i18n.Params{"Name": user.DisplayName, "Organization": user.OrganizationName, "Link": link}
	message := mail.Message{
		To:      args.Email,
		Subject: localizer.Translate("mail."+string(args.Purpose)+".subject", params),
		Body:    localizer.Translate("mail."+string(args.Purpose)+".body", params),
	}
	if args.Purpose == PurposeInvitation {
		message.Body += "\n\n" + s.formatAppParagraph(localizer)
	}
	return s.mailSender.Send(ctx, message)
}
