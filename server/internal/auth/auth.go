// Package auth signs users in with emailed codes and manages their sessions.
package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"thumbstamp/server/internal/mail"
	"thumbstamp/server/internal/ratelimit"
)

// Dependencies are what a Service needs.
type Dependencies struct {
	DB      *gorm.DB
	Mail    mail.Sender
	Limiter *ratelimit.Limiter
	Secret  []byte // Signs tokens and keys the hashes of codes.
	Now     func() time.Time
}

// Service issues and verifies sign-in codes and session tokens.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies}
}

// PurgeExpired deletes expired codes and sessions.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return errors.Join(
		db.Delete(&SignInCode{}, "expires_at <= ?", s.Now()).Error,
		db.Delete(&session{}, "expires_at <= ?", s.Now()).Error,
	)
}
