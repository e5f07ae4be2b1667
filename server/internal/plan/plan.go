// Package plan defines the plans, their limits and their periods.
package plan

import (
	"slices"
	"time"
)

// ID identifies a plan.
type ID string

// The plans' IDs.
const (
	Starter ID = "starter"
	Creator ID = "creator"
	Pro     ID = "pro"
)

// Action is an AI action that a plan limits.
type Action string

// The limited actions.
const (
	Generation Action = "generation"
	Grading    Action = "grading"
	Comparison Action = "comparison"
)

// Plan is a plan's limits per period and its features.
type Plan struct {
	ID             ID
	Name           string
	Limits         map[Action]int
	IsWatermarked  bool
	HasProFeatures bool // Studio quality, profiles, elements and advanced analytics.
}

// Plans lists the plans, cheapest first.
var Plans = []Plan{
	{ID: Starter, Name: "Starter", Limits: map[Action]int{Generation: 2, Grading: 5, Comparison: 2}, IsWatermarked: true},
	{ID: Creator, Name: "Creator", Limits: map[Action]int{Generation: 25, Grading: 60, Comparison: 15}},
	{ID: Pro, Name: "Pro", Limits: map[Action]int{Generation: 50, Grading: 100, Comparison: 25}, HasProFeatures: true},
}

// Get returns the plan with the given ID, which must be one of this package's constants.
func Get(id ID) Plan {
	return Plans[slices.IndexFunc(Plans, func(candidate Plan) bool { return candidate.ID == id })]
}

// Period is the half-open interval in which usage is counted.
type Period struct {
	Start time.Time
	End   time.Time
}

// CalculateCalendarMonth returns the UTC calendar month that contains instant.
func CalculateCalendarMonth(instant time.Time) Period {
	year, month, _ := instant.UTC().Date()
	start := time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)
	return Period{Start: start, End: start.AddDate(0, 1, 0)}
}
