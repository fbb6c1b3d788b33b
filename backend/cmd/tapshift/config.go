package main

import (
	"errors"
	"fmt"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/storage"
)

type databaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// linkConfig holds the settings of the commands that print a set-password link.
type linkConfig struct {
	Database  databaseConfig
	PublicURL string `env:"PUBLIC_URL,notEmpty" validate:"http_url"`
}

type serveConfig struct {
	Link           linkConfig
	ListenAddress  string         `env:"LISTEN_ADDR" envDefault:":8080"`
	MetricsAddress string         `env:"METRICS_ADDR"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	TokenSecret    string         `env:"TOKEN_SECRET,notEmpty" validate:"min=32"`
	AppStoreURL    string         `env:"APP_STORE_URL" validate:"omitempty,http_url"`
	PlayStoreURL   string         `env:"PLAY_STORE_URL" validate:"omitempty,http_url"`
	SMTP           mail.SMTPConfig
	Photos         storage.Config
}

// loadConfig reads a T from the environment. Its errors name variables and never their values.
func loadConfig[T any]() (T, error) {
	config, err := env.ParseAs[T]()
	// A ParseError names the Go field and quotes the value.
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		name := findVariableName(reflect.TypeFor[T](), parseError.Name)
		return config, fmt.Errorf("environment variable %s must be a valid %s", name, parseError.Type)
	}
	if err != nil {
		return config, err
	}
	configValidator := validator.New()
	configValidator.RegisterTagNameFunc(getVariableName)
	fieldErrors, _ := errors.AsType[validator.ValidationErrors](configValidator.Struct(config))
	var problems []error
	for _, fieldError := range fieldErrors {
		rule := strings.TrimSpace(fieldError.Tag() + " " + fieldError.Param())
		problems = append(problems, fmt.Errorf("environment variable %s must satisfy %q", fieldError.Field(), rule))
	}
	return config, errors.Join(problems...)
}

func getVariableName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}

// findVariableName returns the variable of the field named fieldName in structType or its nested structs.
func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		if field.Name == fieldName {
			return getVariableName(field)
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}
