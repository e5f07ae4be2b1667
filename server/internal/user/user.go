// Package user stores accounts and their plans.
package user

import (
	"errors"
	"net/mail"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/text"
)

const maxEmailBytes = 254

// emailPattern excludes what net/mail allows but no user's address has: Unicode spaces, control characters, and a
// domain that is a literal, holds punctuation or has no dot.
var emailPattern = regexp.MustCompile(`^[^\pZ\p{Cc}]+@[\pL\pM\pN_-]+(\.[\pL\pM\pN_-]+)+$`)

// User is an account. PeriodStart and PeriodEnd are the billing cycle of a paid plan, and nil on Starter.
type User struct {
	ID          uuid.UUID
	Email       string
	Plan        plan.ID
	PeriodStart *time.Time
	PeriodEnd   *time.Time
	CreatedAt   time.Time
}

// GetPeriod returns the period that usage at now is charged to. A paid period lasts until billing replaces it.
func (u User) GetPeriod(now time.Time) plan.Period {
	if u.Plan == plan.Starter {
		return plan.CalculateCalendarMonth(now)
	}
	return plan.Period{Start: u.PeriodStart.UTC(), End: u.PeriodEnd.UTC()}
}

// RequirePro returns a ProRequired error that names feature unless the user's plan has the Pro features.
func (u User) RequirePro(feature string) error {
	if !plan.Get(u.Plan).HasProFeatures {
		return apperror.New(apperror.ProRequired, "%s requires plan %q; the current plan is %q", feature, plan.Pro, u.Plan)
	}
	return nil
}

// NormalizeEmail returns the lower-case address without surrounding whitespace and zero-width characters.
func NormalizeEmail(email string) (string, error) {
	visible := strings.TrimSpace(strings.Join(strings.FieldsFunc(email, text.IsZeroWidth), ""))
	normalized := norm.NFC.String(strings.ToLower(visible))
	address, err := mail.ParseAddress(normalized)
	if err != nil || address.Address != normalized || !emailPattern.MatchString(normalized) || len(normalized) > maxEmailBytes {
		return "", apperror.NewInvalidField("email", "is not an address of the form name@example.com")
	}
	return normalized, nil
}

// FindOrCreate returns the account of a normalized email, which starts on Starter if it is new.
func FindOrCreate(tx *gorm.DB, email string, now time.Time) (User, error) {
	candidate := User{ID: uuid.New(), Email: email, Plan: plan.Starter, CreatedAt: now}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return User{}, err
	}
	var account User
	err := tx.Take(&account, "email = ?", email).Error
	return account, err
}

// Lock serializes tx with the user's other quota, plan and deletion transactions, and returns the current row.
// A deleted account is an Unauthorized error.
func Lock(tx *gorm.DB, id uuid.UUID) (User, error) {
	var account User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&account, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.New(apperror.Unauthorized, "the account no longer exists")
	}
	return account, err
}

// RunLocked runs function in a transaction that holds the user's Lock.
func RunLocked(db *gorm.DB, id uuid.UUID, function func(tx *gorm.DB, account User) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		account, err := Lock(tx, id)
		if err != nil {
			return err
		}
		return function(tx, account)
	})
}

// SetPlan stores the user's plan and billing cycle. It ignores period for Starter.
func SetPlan(tx *gorm.DB, id uuid.UUID, planID plan.ID, period plan.Period) error {
	changes := User{Plan: planID}
	if planID != plan.Starter {
		changes.PeriodStart, changes.PeriodEnd = &period.Start, &period.End
	}
	return tx.Model(&User{ID: id}).Select("plan", "period_start", "period_end").Updates(changes).Error
}
