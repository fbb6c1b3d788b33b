// Package peopleimport creates people from a CSV or XLSX file. It converts cells to values; package
// organization decides whether a person is valid.
package peopleimport

import (
	"cmp"
	"context"
	"slices"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
)

// The limits of one file.
const (
	MaxRowCount  = 5000
	MaxFileBytes = 2 << 20
)

// ErrFileTooLarge refuses a file above MaxFileBytes.
var ErrFileTooLarge = apperror.New(apperror.TooLarge, "import_file_too_large").WithParams(i18n.Params{"Limit": MaxFileBytes >> 20})

var errHasProblems = apperror.New(apperror.Invalid, "import_has_problems")

// Preview describes what importing a file would do.
type Preview struct {
	Rows            []Row
	IgnoredHeadings []string
	parser          rowParser
}

// Row is one person of the file.
type Row struct {
	// Number is the row number that a spreadsheet shows.
	Number int
	Person organization.NewPerson
	// AlreadyExists means that the import skips the row.
	AlreadyExists bool
	Problems      []Problem
	source        record
}

// Problem is a reason why a row cannot be imported.
type Problem struct {
	// Field is empty if the problem concerns the whole row.
	Field string
	// ColumnName is the column's letter, or empty if the file has no column for Field.
	ColumnName string
	Value      string
	Message    i18n.Message
	heading    string
}

// GetHeading returns the column's heading in the file, or the one that a missing column should have.
func (p Problem) GetHeading(localizer i18n.Localizer) string {
	if p.Field == "" {
		return ""
	}
	return cmp.Or(p.heading, getPreferredHeading(localizer, p.Field))
}

// CountRows returns how many rows are new, already exist and have problems.
func (p Preview) CountRows() (newCount, existingCount, invalidCount int) {
	for _, row := range p.Rows {
		switch {
		case len(row.Problems) > 0:
			invalidCount++
		case row.AlreadyExists:
			existingCount++
		default:
			newCount++
		}
	}
	return newCount, existingCount, invalidCount
}

func (p Preview) listPeople() []organization.NewPerson {
	people := make([]organization.NewPerson, len(p.Rows))
	for index, row := range p.Rows {
		people[index] = row.Person
	}
	return people
}

// PreviewFile parses and checks content. It changes nothing.
func PreviewFile(ctx context.Context, service *organization.Service, actor access.Actor, content []byte) (Preview, error) {
	if err := actor.RequireManager(); err != nil {
		return Preview{}, err
	}
	if len(content) > MaxFileBytes {
		return Preview{}, ErrFileTooLarge
	}
	profile, err := service.GetProfile(ctx, actor)
	if err != nil {
		return Preview{}, err
	}
	preview, err := Parse(content, profile)
	if err != nil {
		return Preview{}, err
	}
	checks, err := service.CheckNewPeople(ctx, actor, preview.listPeople())
	for index, check := range checks {
		row := &preview.Rows[index]
		row.AlreadyExists = check.AlreadyExists
		for _, field := range templateFields {
			message, isInvalid := check.FieldErrors[field]
			// A cell that could not be parsed reaches the check as a missing value.
			if isInvalid && !slices.ContainsFunc(row.Problems, func(problem Problem) bool { return problem.Field == field }) {
				row.Problems = append(row.Problems, preview.parser.buildProblem(row.source, field, message))
			}
		}
		slices.SortStableFunc(row.Problems, func(a, b Problem) int { return cmp.Compare(a.ColumnName, b.ColumnName) })
	}
	return preview, err
}

// ImportFile creates and invites the file's new people, or nobody if any row has a problem.
func ImportFile(ctx context.Context, service *organization.Service, actor access.Actor, content []byte) (createdCount int, err error) {
	preview, err := PreviewFile(ctx, service, actor, content)
	if err != nil {
		return 0, err
	}
	if _, _, invalidCount := preview.CountRows(); invalidCount > 0 {
		return 0, errHasProblems
	}
	userIDs, err := service.CreatePeople(ctx, actor, preview.listPeople())
	return len(userIDs), err
}
