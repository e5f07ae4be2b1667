package analytics

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/grade"
)

const (
	recentGradeCount   = 30
	activityMonthCount = 6
)

// AdvancedMetrics is the part of a Report that needs the Pro features.
type AdvancedMetrics struct {
	// WinRate is the share, from 0 to 1, of graded thumbnails whose latest grade reaches grade.MinWinningScore.
	WinRate              float64
	GradedThumbnailCount int
	Platforms            []GroupAverage
	Styles               []GroupAverage
	MonthlyActivity      []MonthlyActivity
	WeakestCriteria      []CriterionAverage
}

// MonthlyActivity counts what was created in the calendar month that begins at Start.
type MonthlyActivity struct {
	Start          time.Time
	ThumbnailCount int
	GradeCount     int
}

// CriterionAverage is a criterion's mean score over the recent grades.
type CriterionAverage struct {
	Criterion ai.Criterion
	Average   int
}

// queryAdvancedMetrics takes its month boundaries from the location of now.
func queryAdvancedMetrics(tx *gorm.DB, userID uuid.UUID, now time.Time) (*AdvancedMetrics, error) {
	var metrics AdvancedMetrics
	var err error
	if metrics.WinRate, metrics.GradedThumbnailCount, err = queryWinRate(tx, userID); err != nil {
		return nil, fmt.Errorf("query win rate: %w", err)
	}
	if metrics.Platforms, metrics.Styles, err = queryBreakdowns(tx, userID); err != nil {
		return nil, fmt.Errorf("query breakdowns: %w", err)
	}
	if metrics.MonthlyActivity, err = queryMonthlyActivity(tx, userID, now); err != nil {
		return nil, fmt.Errorf("query monthly activity: %w", err)
	}
	if metrics.WeakestCriteria, err = queryWeakestCriteria(tx, userID); err != nil {
		return nil, fmt.Errorf("query weakest criteria: %w", err)
	}
	return &metrics, nil
}

func queryWinRate(tx *gorm.DB, userID uuid.UUID) (winRate float64, gradedThumbnailCount int, err error) {
	err = tx.Raw(`
		SELECT coalesce(avg((overall >= ?)::int), 0)::float8, count(*)
		FROM (
			SELECT DISTINCT ON (thumbnail_id) overall FROM grades WHERE user_id = ?
			ORDER BY thumbnail_id, `+grade.NewestFirst+`
		) AS latest_grades`, grade.MinWinningScore, userID).Row().Scan(&winRate, &gradedThumbnailCount)
	return winRate, gradedThumbnailCount, err
}

func queryMonthlyActivity(tx *gorm.DB, userID uuid.UUID, now time.Time) ([]MonthlyActivity, error) {
	const scope = "user_id = @userID AND created_at >= @start AND created_at < @end"
	months := make([]MonthlyActivity, activityMonthCount)
	for index := range months {
		month := &months[index]
		monthOffset := index - (activityMonthCount - 1)
		month.Start = calculateMonthStart(now, monthOffset)
		err := tx.Raw(`SELECT (SELECT count(*) FROM thumbnails WHERE status = 'ready' AND `+scope+`),
			(SELECT count(*) FROM grades WHERE `+scope+`)`,
			map[string]any{"userID": userID, "start": month.Start, "end": calculateMonthStart(now, monthOffset+1)},
		).Row().Scan(&month.ThumbnailCount, &month.GradeCount)
		if err != nil {
			return nil, err
		}
	}
	return months, nil
}

func calculateMonthStart(now time.Time, monthOffset int) time.Time {
	return time.Date(now.Year(), now.Month()+time.Month(monthOffset), 1, 0, 0, 0, 0, now.Location())
}

// queryWeakestCriteria orders the criteria by their unrounded means, lowest first.
func queryWeakestCriteria(tx *gorm.DB, userID uuid.UUID) ([]CriterionAverage, error) {
	var recentScores []grade.Scores
	err := tx.Model(&grade.Grade{}).Order(grade.NewestFirst).Limit(recentGradeCount).Find(&recentScores, "user_id = ?", userID).Error
	if err != nil || len(recentScores) == 0 {
		return nil, err
	}
	sums := map[ai.Criterion]int{}
	for _, scores := range recentScores {
		for criterion, score := range scores.MapByCriterion() {
			sums[criterion] += score
		}
	}
	averages := make([]CriterionAverage, len(ai.Criteria))
	for index, criterion := range ai.Criteria {
		averages[index] = CriterionAverage{Criterion: criterion, Average: grade.CalculateMean(sums[criterion], len(recentScores))}
	}
	slices.SortStableFunc(averages, func(a, b CriterionAverage) int { return cmp.Compare(sums[a.Criterion], sums[b.Criterion]) })
	return averages, nil
}
