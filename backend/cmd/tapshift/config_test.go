package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://database.example/tapshift",
	"PUBLIC_URL":   "https://tapshift.example",
	"TOKEN_SECRET": strings.Repeat("s", 32),
	"SMTP_HOST":    "smtp.example",
	"MAIL_FROM":    "shifts@example.com",
}

func setRequiredVariables(t *testing.T) {
	t.Helper()
	for name, value := range requiredVariables {
		t.Setenv(name, value)
	}
}

func TestLoadConfig_OnlyRequiredVariables_AppliesDefaults(t *testing.T) {
	setRequiredVariables(t)
	for _, name := range []string{"LISTEN_ADDR", "SMTP_PORT", "SMTP_SECURITY"} {
		t.Setenv(name, "")
	}

	config, err := loadConfig[serveConfig]()

	require.NoError(t, err)
	assert.Equal(t, ":8080", config.ListenAddress)
	assert.Equal(t, 587, config.SMTP.Port)
	assert.Equal(t, "starttls", config.SMTP.Security)
}

func TestLoadConfig_RequiredVariableEmpty_NamesIt(t *testing.T) {
	for name := range requiredVariables {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(name, "")

			_, err := loadConfig[serveConfig]()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadConfig_InvalidValue_NamesVariableWithoutValue(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET": "too-short", "PUBLIC_URL": "tapshift.example", "SMTP_SECURITY": "plaintext", "MAIL_FROM": "shifts", "SMTP_PORT": "submission",
		"APP_STORE_URL": "apps.example/tapshift", "PLAY_STORE_URL": "market://details",
	} {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(name, value)

			_, err := loadConfig[serveConfig]()

			require.ErrorContains(t, err, name)
			assert.NotContains(t, err.Error(), value)
		})
	}
}
