package plan_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/plan"
)

func drawInstant(t *rapid.T) time.Time {
	zone := time.FixedZone("", rapid.IntRange(-12, 14).Draw(t, "offsetHours")*3600)
	return time.Unix(rapid.Int64Range(0, 4e9).Draw(t, "seconds"), 0).In(zone)
}

func TestCalendarMonthContainsItsInstant(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		instant := drawInstant(t)

		period := plan.CalculateCalendarMonth(instant)

		assert.WithinRange(t, instant, period.Start, period.End.Add(-time.Nanosecond))
	})
}

func TestCalendarMonthsLeaveNoGap(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		period := plan.CalculateCalendarMonth(drawInstant(t))

		assert.Equal(t, period.End, plan.CalculateCalendarMonth(period.End).Start)
	})
}
