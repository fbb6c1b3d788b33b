package testkit

import (
	"bytes"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// EncodePhoto returns a square JPEG. Different sizes give different content.
func (f *Fixture) EncodePhoto(sizePixels int) []byte {
	f.T.Helper()
	var content bytes.Buffer
	require.NoError(f.T, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, sizePixels, sizePixels)), nil))
	return content.Bytes()
}

// BuildReportRequest returns a POST /reports for a damage report at VenueID. overrides replaces or adds fields.
func (f *Fixture) BuildReportRequest(overrides map[string]string, photos ...[]byte) Request {
	f.T.Helper()
	fields := map[string]string{"venueId": f.VenueID.String(), "type": "damage", "title": "Ice machine is leaking"}
	maps.Copy(fields, overrides)
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(f.T, writer.WriteField(name, value))
	}
	for _, photo := range photos {
		must(must(writer.CreateFormFile("photos", "photo.jpg")).Write(photo))
	}
	require.NoError(f.T, writer.Close())
	return Request{
		Method: http.MethodPost, Path: "/reports", Body: body.Bytes(),
		Header: http.Header{"Content-Type": {writer.FormDataContentType()}},
	}
}
