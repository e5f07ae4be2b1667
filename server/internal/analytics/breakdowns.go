package analytics

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/grade"
)

// GroupAverage is the mean overall score of one platform's or one style's grades.
type GroupAverage struct {
	ID         string
	Average    int
	GradeCount int
}

// scoreTotal sums the overall scores of GradeCount grades.
type scoreTotal struct {
	ScoreSum   int
	GradeCount int
}

func (t scoreTotal) add(other scoreTotal) scoreTotal {
	return scoreTotal{ScoreSum: t.ScoreSum + other.ScoreSum, GradeCount: t.GradeCount + other.GradeCount}
}

func (t scoreTotal) calculateMean() float64 {
	return float64(t.ScoreSum) / float64(t.GradeCount)
}

// queryBreakdowns computes both breakdowns from one pass over the user's grades. An upload has no style.
func queryBreakdowns(tx *gorm.DB, userID uuid.UUID) (platforms, styles []GroupAverage, err error) {
	var rows []struct {
		Platform string
		StyleID  string
		Total    scoreTotal `gorm:"embedded"`
	}
	err = tx.Raw(`
		SELECT platform, style_id, sum(overall) AS score_sum, count(*) AS grade_count
		FROM grades WHERE user_id = ? GROUP BY platform, style_id`, userID).Scan(&rows).Error
	if err != nil {
		return nil, nil, err
	}
	totalByPlatform, totalByStyle := map[string]scoreTotal{}, map[string]scoreTotal{}
	for _, row := range rows {
		totalByPlatform[row.Platform] = totalByPlatform[row.Platform].add(row.Total)
		if row.StyleID != "" {
			totalByStyle[row.StyleID] = totalByStyle[row.StyleID].add(row.Total)
		}
	}
	return rankGroups(totalByPlatform), rankGroups(totalByStyle), nil
}

// rankGroups orders the groups by their unrounded means, highest first, and then by ID.
func rankGroups(totalByID map[string]scoreTotal) []GroupAverage {
	ids := slices.SortedFunc(maps.Keys(totalByID), func(a, b string) int {
		return cmp.Or(cmp.Compare(totalByID[b].calculateMean(), totalByID[a].calculateMean()), cmp.Compare(a, b))
	})
	averages := make([]GroupAverage, len(ids))
	for index, id := range ids {
		total := totalByID[id]
		averages[index] = GroupAverage{ID: id, Average: grade.CalculateMean(total.ScoreSum, total.GradeCount), GradeCount: total.GradeCount}
	}
	return averages
}
