package issuereport

import (
	"bytes"
	"context"
	"errors"
	"image/jpeg"
	"io"
	"mime/multipart"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/validation"
)

const (
	photoFieldName = "photos"
	maxPhotoCount  = 4
	maxPhotoMiB    = 5
	maxFieldCount  = 16
	maxFieldKiB    = 16
)

var (
	errMalformedUpload = apperror.New(apperror.Malformed, "malformed_request")
	errFieldTooLarge   = apperror.New(apperror.TooLarge, "body_too_large").WithParams(i18n.Params{"LimitKiB": maxFieldKiB})
	errTooManyPhotos   = apperror.New(apperror.Invalid, "too_many_photos").WithParams(i18n.Params{"Limit": maxPhotoCount})
	errPhotoTooLarge   = apperror.New(apperror.TooLarge, "photo_too_large").WithParams(i18n.Params{"Limit": maxPhotoMiB})
	errPhotoNotJPEG    = apperror.New(apperror.Invalid, "photo_not_jpeg")
)

// upload is what has been read from a multipart body.
type upload struct {
	fields    map[string]string
	photoKeys []string
}

// readUpload reads the parts in any order and stores each photo as it arrives, so at most one is in
// memory. The result lists the stored photos also when there is an error.
func (s *Service) readUpload(ctx context.Context, orgID uuid.UUID, body *multipart.Reader) (upload, error) {
	result := upload{fields: map[string]string{}, photoKeys: []string{}}
	for range maxFieldCount + maxPhotoCount {
		part, err := body.NextPart()
		// NextPart also wraps io.EOF in its error for a body without a final boundary.
		if err == io.EOF { //nolint:errorlint // See above.
			return result, nil
		}
		if err != nil {
			return result, errors.Join(errMalformedUpload, err)
		}
		if part.FormName() != photoFieldName {
			value, err := readPart(part, maxFieldKiB<<10, errFieldTooLarge)
			if err != nil {
				return result, err
			}
			result.fields[part.FormName()] = strings.TrimSpace(string(value))
			continue
		}
		if len(result.photoKeys) == maxPhotoCount {
			return result, errTooManyPhotos
		}
		content, err := readPhoto(part)
		if err != nil {
			return result, err
		}
		key := orgID.String() + "/" + uuid.NewString() + ".jpg"
		result.photoKeys = append(result.photoKeys, key)
		if err := s.storePendingPhoto(ctx, key, content); err != nil {
			return result, err
		}
	}
	return result, errMalformedUpload
}

// readPhoto identifies a JPEG by its content and ignores the declared type and file name.
func readPhoto(part *multipart.Part) ([]byte, error) {
	content, err := readPart(part, maxPhotoMiB<<20, errPhotoTooLarge)
	if err != nil {
		return nil, err
	}
	if _, err := jpeg.DecodeConfig(bytes.NewReader(content)); err != nil {
		return nil, errPhotoNotJPEG
	}
	return content, nil
}

func readPart(part *multipart.Part, maxBytes int, errTooLarge error) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if err != nil {
		return nil, errors.Join(errMalformedUpload, err)
	}
	if len(content) > maxBytes {
		return nil, errTooLarge
	}
	return content, nil
}

// parseRequest checks the shape and values of the text fields.
func parseRequest(fields map[string]string) (api.CreateIssueReportRequest, error) {
	request := api.CreateIssueReportRequest{
		Type: api.IssueReportType(fields["type"]), Title: fields["title"],
		// Form encoding turns each line break into CRLF, which would count twice towards the length limit.
		Description: strings.ReplaceAll(fields["description"], "\r\n", "\n"),
	}
	var err error
	if request.VenueID, err = uuid.Parse(fields["venueId"]); err != nil {
		return request, errMalformedUpload.WithField("venueId")
	}
	if text, isPresent := fields["clientId"]; isPresent {
		clientID, err := uuid.Parse(text)
		if err != nil {
			return request, errMalformedUpload.WithField("clientId")
		}
		request.ClientID = &clientID
	}
	if !request.Type.Valid() {
		return request, errMalformedUpload.WithField("type")
	}
	return request, validation.ValidateStruct(request)
}
