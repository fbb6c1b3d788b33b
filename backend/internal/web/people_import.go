package web

import (
	"encoding/base64"
	"errors"
	"io"
	"net/http"
	"strings"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/peopleimport"
)

const (
	importPath = "/admin/people/import"
	// maxImportBodyBytes leaves room for the Base64 form of a file.
	maxImportBodyBytes = 2 * peopleimport.MaxFileBytes
	// maxPreviewRowCount bounds the valid rows that a preview lists. It lists every problem.
	maxPreviewRowCount = 200
	byteOrderMark      = "\ufeff"
)

var errFileRequired = apperror.New(apperror.Invalid, "import_file_required")

type importPreviewData struct {
	NewCount, ExistingCount, InvalidCount int
	IgnoredHeadings                       string
	Problems                              []importProblem
	// Rows holds the first rows without a problem.
	Rows           []peopleimport.Row
	HiddenRowCount int
	// EncodedFile travels with the confirmation, so that the server stores nothing in between.
	EncodedFile string
}

type importProblem struct {
	RowNumber                           int
	ColumnName, Heading, Value, Message string
}

func (s *site) showImport(c *requestContext) error { return renderImport(c, nil) }

// renderImport shows the upload form, with err beside the file field.
func renderImport(c *requestContext, err error) error {
	f := c.newForm(nil)
	if err != nil {
		appError := apperror.Classify(err)
		if appError.Kind == apperror.Internal {
			return err
		}
		f.addError(appError.WithField("file"))
	}
	return c.render(page{
		Template: "import", Title: c.translate("web.import.title"), BackPath: peoplePath, Form: f,
		Data: peopleimport.ListTemplateHeadings(c.localizer),
	})
}

func (s *site) downloadImportTemplate(c *requestContext) error {
	// Spreadsheets in a language with a decimal comma expect semicolons.
	delimiter := ";"
	if c.localizer.Locale == "en" {
		delimiter = ","
	}
	return c.sendCSV("people.csv", byteOrderMark+strings.Join(peopleimport.ListTemplateHeadings(c.localizer), delimiter)+"\r\n")
}

func (s *site) previewImport(c *requestContext) error {
	content, err := readUploadedFile(c)
	if err != nil {
		return renderImport(c, err)
	}
	preview, err := peopleimport.PreviewFile(c.Context(), s.Organization, c.actor, content)
	if err != nil {
		return renderImport(c, err)
	}
	data := buildImportPreview(c, preview)
	data.EncodedFile = base64.RawURLEncoding.EncodeToString(content)
	return c.render(page{Template: "import_preview", Title: c.translate("web.import.previewTitle"), BackPath: importPath, Data: data})
}

func readUploadedFile(c *requestContext) ([]byte, error) {
	file, _, err := c.FormFile("file")
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, peopleimport.ErrFileTooLarge
	}
	if err != nil {
		return nil, errFileRequired
	}
	defer file.Close()
	return io.ReadAll(file)
}

func buildImportPreview(c *requestContext, preview peopleimport.Preview) importPreviewData {
	data := importPreviewData{IgnoredHeadings: strings.Join(preview.IgnoredHeadings, ", ")}
	data.NewCount, data.ExistingCount, data.InvalidCount = preview.CountRows()
	for _, row := range preview.Rows {
		for _, problem := range row.Problems {
			data.Problems = append(data.Problems, importProblem{
				RowNumber: row.Number, ColumnName: problem.ColumnName, Heading: problem.GetHeading(c.localizer),
				Value: problem.Value, Message: c.localizer.Render(problem.Message),
			})
		}
		if len(row.Problems) == 0 && len(data.Rows) < maxPreviewRowCount {
			data.Rows = append(data.Rows, row)
		}
	}
	data.HiddenRowCount = data.NewCount + data.ExistingCount - len(data.Rows)
	return data
}

func (s *site) confirmImport(c *requestContext) error {
	content, err := base64.RawURLEncoding.DecodeString(c.PostForm.Get("encodedFile"))
	if err != nil {
		return errMalformedRequest
	}
	if _, err := peopleimport.ImportFile(c.Context(), s.Organization, c.actor, content); err != nil {
		return renderImport(c, err)
	}
	return c.redirect(peoplePath, "imported")
}
