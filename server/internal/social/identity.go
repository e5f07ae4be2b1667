package social

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/user"
)

// identity links a provider's subject to an account. Once linked, the email at the provider no longer matters.
type identity struct {
	Issuer       string `gorm:"primaryKey"`
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken string
}

func (identity) TableName() string { return "social_identities" }

// findOrLinkUser returns the identity's account. A new identity joins or creates the account of its verified email.
func (s *Service) findOrLinkUser(ctx context.Context, issuer string, verified credential) (user.User, error) {
	var owner user.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		linked, err := database.FindOptional[identity](tx, "issuer = ? AND subject = ?", issuer, verified.subject)
		if err != nil {
			return err
		}
		if linked == nil {
			owner, err = s.findOrCreateUser(tx, verified.verifiedEmail)
		} else {
			owner, err = user.Lock(tx, linked.UserID)
		}
		if err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "issuer"}, {Name: "subject"}},
			DoUpdates: clause.AssignmentColumns([]string{"refresh_token"}),
		}).Create(&identity{Issuer: issuer, Subject: verified.subject, UserID: owner.ID, RefreshToken: verified.refreshToken}).Error
	})
	return owner, err
}

func (s *Service) findOrCreateUser(tx *gorm.DB, verifiedEmail string) (user.User, error) {
	email, err := user.NormalizeEmail(verifiedEmail)
	if err != nil {
		return user.User{}, apperror.New(apperror.EmailUnverified, "the ID token has no verified email address")
	}
	return user.FindOrCreate(tx, email, s.Now())
}
