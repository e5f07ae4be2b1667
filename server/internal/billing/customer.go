package billing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/user"
)

// customer links a user to the provider's customer. It is created by the user's first checkout.
type customer struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	CustomerRef string
	// CheckoutRef is the only checkout session whose URL the user can hold and still pay.
	CheckoutRef string
	// Provider reads are numbered as they start; SyncedVersion is the number of the one that is stored.
	RequestedVersion int64
	SyncedVersion    int64
	SyncedAt         time.Time
	PageOpenedAt     time.Time
}

func (customer) TableName() string { return "billing_customers" }

// selectCustomer matches owner's row unless it was deleted or replaced.
func selectCustomer(db *gorm.DB, owner customer) *gorm.DB {
	return db.Model(&customer{}).Where("customer_ref = ?", owner.CustomerRef)
}

// findOrCreateCustomer returns errCustomerChanged if another request stored a customer first.
func (s *Service) findOrCreateCustomer(ctx context.Context, buyer user.User) (customer, error) {
	existing, err := database.FindOptional[customer](s.DB.WithContext(ctx), "user_id = ?", buyer.ID)
	if err != nil {
		return customer{}, err
	}
	if existing != nil {
		return *existing, nil
	}

	customerRef, err := s.client.createCustomer(ctx, buyer.ID.String(), buyer.Email)
	if err != nil {
		return customer{}, wrapProviderError(err)
	}
	// From here the provider holds the user's email, so it must be recorded or deleted even if the caller leaves.
	ctx = context.WithoutCancel(ctx)
	created := customer{UserID: buyer.ID, CustomerRef: customerRef, SyncedAt: s.Now(), PageOpenedAt: s.Now()}
	err = user.RunLocked(s.DB.WithContext(ctx), buyer.ID, func(tx *gorm.DB, _ user.User) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
		if result.Error == nil && result.RowsAffected == 0 {
			return errCustomerChanged
		}
		return result.Error
	})
	if err != nil {
		return customer{}, errors.Join(err, s.client.deleteCustomer(ctx, customerRef))
	}
	return created, nil
}

// ProviderRecords identifies what the provider holds about a user.
type ProviderRecords struct {
	CustomerRef string
	CheckoutRef string
}

// LockProviderRecords returns the user's records, which cannot change until tx ends. The caller holds the user's lock.
func LockProviderRecords(tx *gorm.DB, userID uuid.UUID) (ProviderRecords, error) {
	owner, err := database.FindOptional[customer](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), "user_id = ?", userID)
	if owner == nil {
		return ProviderRecords{}, err
	}
	return ProviderRecords{CustomerRef: owner.CustomerRef, CheckoutRef: owner.CheckoutRef}, nil
}

// DeleteProviderRecords closes the open checkout and deletes the customer, which cancels its subscriptions. It is
// idempotent.
func (s *Service) DeleteProviderRecords(ctx context.Context, records ProviderRecords) error {
	if records.CustomerRef == "" {
		return nil
	}
	if err := s.requireProvider(); err != nil {
		return err
	}
	session, err := s.client.getCheckout(ctx, records.CheckoutRef)
	if err != nil {
		return err
	}
	if err := s.client.closeCheckout(ctx, session); err != nil {
		return err
	}
	return s.client.deleteCustomer(ctx, records.CustomerRef)
}
