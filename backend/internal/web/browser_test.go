package web_test

import (
	"bytes"
	"errors"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

const siteURL = "https://tapshift.example"

// browser keeps cookies and follows redirects. It calls the server's handler without a network.
type browser struct {
	t      testing.TB
	client *http.Client
	header http.Header
}

// webPage is the response at the end of any redirects.
type webPage struct {
	*goquery.Document
	Status int
	Path   string
	Header http.Header
}

type handlerTransport struct{ handler http.Handler }

func (h handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	serverRequest := httptest.NewRequestWithContext(request.Context(), request.Method, request.URL.String(), request.Body)
	serverRequest.Header = request.Header
	recorder := httptest.NewRecorder()
	h.handler.ServeHTTP(recorder, serverRequest)
	response := recorder.Result()
	response.Request = request
	return response, nil
}

func newBrowser(f *testkit.Fixture) *browser {
	jar, err := cookiejar.New(nil)
	require.NoError(f.T, err)
	return &browser{t: f.T, client: &http.Client{Jar: jar, Transport: handlerTransport{f.Handler}}, header: http.Header{}}
}

func (b *browser) signIn(email, password string) webPage {
	return b.post("/admin/sign-in", url.Values{"email": {email}, "password": {password}})
}

func (b *browser) get(path string) webPage { return b.send(http.MethodGet, path, "", nil) }

func (b *browser) post(path string, values url.Values) webPage {
	return b.send(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(values.Encode()))
}

func (b *browser) send(method, path, contentType string, body io.Reader) webPage {
	b.t.Helper()
	request, err := http.NewRequestWithContext(b.t.Context(), method, siteURL+path, body)
	require.NoError(b.t, err)
	request.Header = b.header.Clone()
	request.Header.Set("Content-Type", contentType)
	response, err := b.client.Do(request)
	require.NoError(b.t, err)
	defer response.Body.Close()
	document, err := goquery.NewDocumentFromReader(response.Body)
	require.NoError(b.t, err)
	require.NotRegexp(b.t, `\b(web|error|import)\.[a-z]\w+|<no value>`, document.Text(), "a message or parameter is missing")
	return webPage{Document: document, Status: response.StatusCode, Path: response.Request.URL.Path, Header: response.Header}
}

// submitEdit posts the edit form of page as a browser would, with the fields in edits replaced.
func (b *browser) submitEdit(page webPage, edits url.Values) webPage {
	b.t.Helper()
	form := page.Find("form:has([name=original])")
	require.Equal(b.t, 1, form.Length(), "edit forms on %s", page.Path)
	values := url.Values{}
	for _, input := range form.Find("input:not([type=checkbox], [type=radio]), input[checked]").EachIter() {
		values.Add(input.AttrOr("name", ""), input.AttrOr("value", ""))
	}
	for _, selected := range form.Find("option[selected]").EachIter() {
		values.Add(selected.Parent().AttrOr("name", ""), selected.AttrOr("value", ""))
	}
	maps.Copy(values, edits)
	return b.post(form.AttrOr("action", page.Path), values)
}

func (p webPage) getText(selector string) string {
	return strings.Join(strings.Fields(p.Find(selector).Text()), " ")
}

func (p webPage) getFieldError(field string) string {
	return p.getText("#" + field + "-notes .field-error")
}

func (p webPage) getFieldValue(field string) string {
	return p.Find("[name='"+field+"']").AttrOr("value", "")
}

func newSignedInBrowser(f *testkit.Fixture, user *testkit.User) *browser {
	b := newBrowser(f)
	require.Equal(f.T, http.StatusOK, b.signIn(user.Email, testkit.Password).Status)
	return b
}

func (b *browser) upload(path string, content []byte) webPage {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "people.csv")
	require.NoError(b.t, err)
	_, err = part.Write(content)
	require.NoError(b.t, errors.Join(err, writer.Close()))
	return b.send(http.MethodPost, path, writer.FormDataContentType(), &body)
}
