package organization

import (
	"context"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/postgres"
)

// ResendInvitation e-mails another invitation to a person who has no password yet.
func (s *Service) ResendInvitation(ctx context.Context, actor access.Actor, userID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		person, err := lockInvitedPerson(ctx, tx, actor, userID)
		if err != nil {
			return err
		}
		if err := s.auth.EnqueueInvitations(ctx, tx, person.Email); err != nil {
			return err
		}
		return s.auditChange(ctx, tx, actor, change{entityType: "user", entityID: userID, action: "resendInvitation"})
	})
}

// IssueInvitationLink returns a link to hand over to a person who has no password yet. It revokes their earlier links.
func (s *Service) IssueInvitationLink(ctx context.Context, actor access.Actor, userID uuid.UUID) (link string, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if _, err := lockInvitedPerson(ctx, tx, actor, userID); err != nil {
			return err
		}
		if err := auth.RevokePasswordLinks(ctx, tx, userID); err != nil {
			return err
		}
		if link, err = s.auth.IssuePasswordLink(ctx, tx, userID, auth.PurposeInvitation); err != nil {
			return err
		}
		return s.auditChange(ctx, tx, actor, change{entityType: "user", entityID: userID, action: "issueInvitationLink"})
	})
	return link, err
}

func lockInvitedPerson(ctx context.Context, tx *postgres.Tx, actor access.Actor, userID uuid.UUID) (Person, error) {
	person, err := lockPerson(ctx, tx, actor, userID)
	if err == nil && !GetPersonPermissions(actor, person).CanInvite {
		return Person{}, apperror.ErrForbidden
	}
	return person, err
}
