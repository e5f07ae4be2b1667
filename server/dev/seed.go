package main

import (
	"context"
	"fmt"
	"runtime"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/user"
)

const (
	accountAgeDays = 160
	periodAgeDays  = 12
)

// seeder fills one account, inside one transaction.
type seeder struct {
	tx       *gorm.DB
	renderer *render.Renderer
	now      time.Time
	account  user.User
	files    media.Files

	profileByName   map[string]brand.Profile
	defaultElements []brand.Element
}

// seedAccounts creates each of accountSeeds that does not exist yet.
func seedAccounts(ctx context.Context, application *app.App) error {
	renderer := render.New(runtime.GOMAXPROCS(0))
	for _, seed := range accountSeeds {
		err := application.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			s := &seeder{tx: tx, renderer: renderer, now: time.Now(), files: media.Files{}, profileByName: map[string]brand.Profile{}}
			if isNew, err := s.insertUser(seed); err != nil || !isNew {
				return err
			}
			if err := s.insertBrand(seed); err != nil {
				return err
			}
			if err := s.insertHistory(ctx, seed); err != nil {
				return err
			}
			return application.Media.Save(ctx, s.account.ID, s.files)
		})
		if err != nil {
			return fmt.Errorf("seed account %s: %w", seed.email, err)
		}
	}
	return nil
}

func (s *seeder) insertUser(seed accountSeed) (isNew bool, err error) {
	s.account = user.User{ID: uuid.New(), Email: seed.email, Plan: seed.planID, CreatedAt: s.calculateTime(accountAgeDays)}
	if seed.planID != plan.Starter {
		periodStart := s.calculateTime(periodAgeDays)
		s.account.PeriodStart, s.account.PeriodEnd = &periodStart, new(periodStart.AddDate(0, 1, 0))
	}
	inserted := s.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&s.account)
	return inserted.RowsAffected > 0, inserted.Error
}

func (s *seeder) insertBrand(seed accountSeed) error {
	for _, settings := range seed.profiles {
		profile := brand.Profile{ID: uuid.New(), UserID: s.account.ID, ProfileSettings: settings}
		if err := s.tx.Create(&profile).Error; err != nil {
			return err
		}
		s.profileByName[profile.Name] = profile
	}
	for _, source := range seed.elements {
		image, err := source.drawImage()
		if err != nil {
			return err
		}
		element := brand.Element{
			ID: uuid.New(), UserID: s.account.ID, Name: source.name, Kind: source.kind, DefaultOn: source.defaultOn,
			ImageKey: s.files.Add(image, media.PNG),
		}
		if err := s.tx.Create(&element).Error; err != nil {
			return err
		}
		if element.DefaultOn {
			s.defaultElements = append(s.defaultElements, element)
		}
	}
	return nil
}

// chargeUsage counts an action against the quota if it happened in the current period.
func (s *seeder) chargeUsage(action plan.Action, actionTime time.Time) error {
	if actionTime.Before(s.account.GetPeriod(s.now).Start) {
		return nil
	}
	reservation, err := quota.Reserve(s.tx, s.account, action, s.now, s.now.Add(time.Minute))
	if err != nil {
		return err
	}
	return quota.Commit(s.tx, reservation.ID, s.now)
}

// calculateTime returns an instant of the day ageDays ago. The time of day varies with ageDays.
func (s *seeder) calculateTime(ageDays int) time.Time {
	return s.now.AddDate(0, 0, -ageDays).Add(-time.Duration(20+ageDays*97%300) * time.Minute)
}
