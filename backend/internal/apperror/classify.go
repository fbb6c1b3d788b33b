package apperror

import (
	"errors"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"tapshift/backend/internal/i18n"
)

var (
	errBodyTooLarge = New(TooLarge, "body_too_large")
	errInvalidText  = New(Invalid, "invalid_text")
)

// Classify returns the Error to show for err. An unexpected err becomes ErrInternal, and the caller logs it.
func Classify(err error) *Error {
	if appError, isAppError := errors.AsType[*Error](err); isAppError {
		return appError
	}
	if sizeError, isSizeError := errors.AsType[*http.MaxBytesError](err); isSizeError {
		return errBodyTooLarge.WithParams(i18n.Params{"LimitKiB": sizeError.Limit / 1024})
	}
	// PostgreSQL refuses NUL and invalid UTF-8 in text and jsonb; the transaction is rolled back.
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError &&
		(pgError.Code == pgerrcode.CharacterNotInRepertoire || pgError.Code == pgerrcode.UntranslatableCharacter) {
		return errInvalidText
	}
	return ErrInternal
}
