// Package analytics summarizes a user's grades.
package analytics

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // The binary may run on a host without a time zone database.

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/internal/user"
)

const maxTrendPointCount = 120

// Report is a user's analytics. Best and Worst are nil without grades, and Advanced is nil without the Pro features.
type Report struct {
	GradeCount int
	Trend      []TrendPoint
	Best       *RankedGrade
	Worst      *RankedGrade
	Advanced   *AdvancedMetrics
}

// TrendPoint is the mean overall score of GradeCount consecutive grades, dated by the last of them.
type TrendPoint struct {
	CreatedAt  time.Time
	Overall    int
	GradeCount int
}

// RankedGrade is a best or worst grade with its thumbnail.
type RankedGrade struct {
	Grade     grade.Summary
	Thumbnail thumbnail.Thumbnail
}

// Dependencies are what a Service needs.
type Dependencies struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Service computes reports.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies}
}

// GetReport computes the account's report from one database snapshot. An empty timeZone means UTC.
func (s *Service) GetReport(ctx context.Context, account user.User, timeZone string) (Report, error) {
	location, err := parseTimeZone(timeZone)
	if err != nil {
		return Report{}, err
	}

	var report Report
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if report, err = queryBasicReport(tx, account.ID); err != nil || !plan.Get(account.Plan).HasProFeatures {
			return err
		}
		report.Advanced, err = queryAdvancedMetrics(tx, account.ID, s.Now().In(location))
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}

// parseTimeZone accepts an IANA name, or an offset such as "GMT+05:30", which a phone without a named zone reports.
func parseTimeZone(timeZone string) (*time.Location, error) {
	if instant, err := time.Parse("-07:00", strings.TrimPrefix(timeZone, "GMT")); err == nil {
		_, offsetSeconds := instant.Zone()
		return time.FixedZone(timeZone, offsetSeconds), nil
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil || location == time.Local {
		return nil, apperror.NewInvalidField("timeZone", "%.64q is neither an IANA time zone nor a UTC offset", timeZone)
	}
	return location, nil
}

func queryBasicReport(tx *gorm.DB, userID uuid.UUID) (Report, error) {
	trend, err := queryTrend(tx, userID)
	if err != nil || len(trend) == 0 {
		return Report{}, err
	}
	report := Report{Trend: trend}
	for _, point := range trend {
		report.GradeCount += point.GradeCount
	}
	if report.Best, err = queryFirstGrade(tx, userID, "overall DESC, "+grade.NewestFirst); err != nil {
		return Report{}, err
	}
	report.Worst, err = queryFirstGrade(tx, userID, "overall, created_at, sequence_number")
	return report, err
}

func queryTrend(tx *gorm.DB, userID uuid.UUID) ([]TrendPoint, error) {
	var trend []TrendPoint
	err := tx.Raw(`
		SELECT max(created_at) AS created_at, round(avg(overall))::int AS overall, count(*) AS grade_count
		FROM (
			SELECT created_at, overall, ntile(?) OVER (ORDER BY created_at, sequence_number) AS bucket
			FROM grades WHERE user_id = ?
		) AS bucketed_grades
		GROUP BY bucket ORDER BY bucket`, maxTrendPointCount, userID).Scan(&trend).Error
	if err != nil {
		return nil, fmt.Errorf("query score trend: %w", err)
	}
	return trend, nil
}

func queryFirstGrade(tx *gorm.DB, userID uuid.UUID, ordering string) (*RankedGrade, error) {
	var summary grade.Summary
	if err := tx.Model(&grade.Grade{}).Order(ordering).Take(&summary, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("query first grade by %s: %w", ordering, err)
	}
	subject, err := thumbnail.TakeReady(tx, userID, summary.ThumbnailID)
	return &RankedGrade{Grade: summary, Thumbnail: subject}, err
}
