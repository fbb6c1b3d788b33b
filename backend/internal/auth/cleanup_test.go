package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

func TestDeleteExpiredTokens_ByAge_DeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name                                     string
		dayCount                                 time.Duration
		expectedSessionCount, expectedTokenCount int
	}{
		{"nothing has expired", 6, 1, 1},
		{"the owner's invitation has expired", 7, 1, 0},
		{"the session has expired", 90, 0, 0},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := testkit.NewServer(t).CreateFixture()
			fixture.Staff.SignIn()
			fixture.AdvanceClock(testCase.dayCount * 24 * time.Hour)

			require.NoError(t, fixture.Services.Auth.DeleteExpiredTokens(t.Context()))

			assert.Equal(t, testCase.expectedSessionCount, testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM sessions`))
			assert.Equal(t, testCase.expectedTokenCount, testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM password_tokens`))
		})
	}
}
