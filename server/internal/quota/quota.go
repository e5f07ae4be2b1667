// Package quota counts usage. An action first reserves one unit and is charged only when its result is stored, so
// nothing ever needs a refund. The transactions passed to Reserve, Commit and Release must hold the user's lock.
package quota

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

// ErrReservationLost reports that a reservation has expired or has already been committed or released.
var ErrReservationLost = errors.New("the reservation has expired or ended")

// Reservation holds one unit of an action's limit until it is committed or released.
type Reservation struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Action      plan.Action
	PeriodStart time.Time
	ExpiresAt   time.Time
}

// Usage is a user's used counts in one period.
type Usage struct {
	Period     plan.Period
	UsedCounts map[plan.Action]int
}

type usage struct {
	UserID      uuid.UUID
	PeriodStart time.Time
	Action      plan.Action
	UsedCount   int
}

// Service reads usage.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// GetUsage returns the usage of the current period.
func (s *Service) GetUsage(ctx context.Context, account user.User) (Usage, error) {
	result := Usage{Period: account.GetPeriod(s.Now()), UsedCounts: map[plan.Action]int{}}
	var rows []usage
	if err := s.DB.WithContext(ctx).Find(&rows, "user_id = ? AND period_start = ?", account.ID, result.Period.Start).Error; err != nil {
		return Usage{}, fmt.Errorf("read usage: %w", err)
	}
	for _, row := range rows {
		result.UsedCounts[row.Action] = row.UsedCount
	}
	return result, nil
}

// Reserve holds one unit until expiresAt, or returns a QuotaExceeded error. Every stored reservation counts against
// the limit, so the caller first releases the expired ones; the result is then exact even if processes' clocks differ.
func Reserve(tx *gorm.DB, account user.User, action plan.Action, now, expiresAt time.Time) (Reservation, error) {
	period := account.GetPeriod(now)
	reservation := Reservation{ID: uuid.New(), UserID: account.ID, Action: action, PeriodStart: period.Start, ExpiresAt: expiresAt}

	const scope = "user_id = @UserID AND period_start = @PeriodStart AND action = @Action"
	var takenCount int
	err := tx.Raw(`SELECT (SELECT coalesce(sum(used_count), 0) FROM usages WHERE `+scope+`)
		+ (SELECT count(*) FROM reservations WHERE `+scope+`)`, reservation).Scan(&takenCount).Error
	if err != nil {
		return Reservation{}, fmt.Errorf("count used and reserved quota: %w", err)
	}
	if limit := plan.Get(account.Plan).Limits[action]; takenCount >= limit {
		return Reservation{}, apperror.New(apperror.QuotaExceeded, "%s limit %d of plan %q is reached until %s",
			action, limit, account.Plan, period.End.Format(time.RFC3339))
	}
	return reservation, tx.Create(&reservation).Error
}

// Commit charges an unexpired reservation to the period in which it was made, or returns ErrReservationLost.
func Commit(tx *gorm.DB, reservationID uuid.UUID, now time.Time) error {
	var reservation Reservation
	deleted := tx.Clauses(clause.Returning{}).Delete(&reservation, "id = ? AND expires_at > ?", reservationID, now)
	if err := requireDeletion(deleted); err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO usages (user_id, period_start, action, used_count) VALUES (?, ?, ?, 1)
		ON CONFLICT (user_id, period_start, action) DO UPDATE SET used_count = usages.used_count + 1`,
		reservation.UserID, reservation.PeriodStart, reservation.Action).Error
}

// Release ends a reservation without a charge, or returns ErrReservationLost.
func Release(tx *gorm.DB, reservationID uuid.UUID) error {
	return requireDeletion(tx.Delete(&Reservation{}, "id = ?", reservationID))
}

func requireDeletion(result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("delete reservation: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrReservationLost
	}
	return nil
}
