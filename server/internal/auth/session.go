package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/user"
)

const sessionLifetime = 90 * 24 * time.Hour

// session is the row that keeps a token valid; deleting it revokes the token.
type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Identity is the user and session behind a token.
type Identity struct {
	User      user.User
	SessionID uuid.UUID
}

// CreateSession starts a session and returns its token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	row := session{ID: uuid.New(), UserID: userID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// Authenticate returns the identity of a valid, unrevoked token.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	errUnauthorized := apperror.New(apperror.Unauthorized, "the bearer token is missing, invalid, expired or revoked")

	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Identity{}, errUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, errUnauthorized
	}

	var account user.User
	err = s.DB.WithContext(ctx).Take(&account, "id = (SELECT user_id FROM sessions WHERE id = ?)", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, errUnauthorized
	}
	if err != nil {
		return Identity{}, apperror.Wrap(err, apperror.ServiceUnavailable, "the database is unavailable")
	}
	return Identity{User: account, SessionID: sessionID}, nil
}

// RevokeSession ends a session.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&session{ID: sessionID}).Error
}
