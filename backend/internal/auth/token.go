package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tapshift/backend/api"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime restarts with each refresh.
	sessionLifetime = 90 * 24 * time.Hour

	accessAudience  = "access"
	refreshAudience = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	UserID     uuid.UUID `json:"uid"`
	SessionID  uuid.UUID `json:"sid"`
	Generation int       `json:"gen"`
}

func (s *Service) issueTokens(claims tokenClaims) (api.Tokens, error) {
	accessToken, err := s.signToken(claims, accessAudience, accessTokenLifetime)
	if err != nil {
		return api.Tokens{}, err
	}
	refreshToken, err := s.signToken(claims, refreshAudience, sessionLifetime)
	if err != nil {
		return api.Tokens{}, err
	}
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken, UserID: claims.UserID}, nil
}

func (s *Service) signToken(claims tokenClaims, audience string, lifetime time.Duration) (string, error) {
	claims.RegisteredClaims = jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(s.Now().Add(lifetime)),
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.config.TokenSecret))
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

func (s *Service) parseToken(token, audience string) (claims tokenClaims, isValid bool) {
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.config.TokenSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	return claims, err == nil
}
