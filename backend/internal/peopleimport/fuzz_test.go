package peopleimport_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/peopleimport"
)

func FuzzParse_AnyFile_ReturnsPreviewOrErrorForTheUser(f *testing.F) {
	f.Add([]byte("Name,E-mail,Hourly rate,Venues\nAna Ruiz,ana@example.com,12,50,Harbor Bar\n"))
	f.Add([]byte("\ufeffTeam\n\nname;email;role;rate\n\"Ruiz; Ana\";ana@example.com;Manager;€ 1.200,50\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := peopleimport.Parse(content, profile); err != nil {
			require.NotEqual(t, apperror.Internal, apperror.Classify(err).Kind, err)
		}
	})
}
