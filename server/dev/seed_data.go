package main

import (
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/plan"
)

type accountSeed struct {
	email       string
	planID      plan.ID
	profiles    []brand.ProfileSettings
	elements    []elementSeed
	thumbnails  []thumbnailSeed
	comparisons []comparisonSeed
}

type elementSeed struct {
	name, kind string
	defaultOn  bool
	drawImage  func() ([]byte, error)
}

type thumbnailSeed struct {
	ageDays           int
	title, platformID string
	// Either styleID or profileName is set. A thumbnail with a profile also gets the default-on elements.
	styleID, profileName string
	isUpload             bool
	// overallScores holds one grade a day, from the day of creation.
	overallScores []int
}

// comparisonSeed refers to thumbnails by title.
type comparisonSeed struct {
	ageDays            int
	titleA, titleB     string
	overallA, overallB int
}

var accountSeeds = []accountSeed{
	{email: "starter@example.com", planID: plan.Starter},
	{
		email: "creator@example.com", planID: plan.Creator,
		thumbnails: []thumbnailSeed{
			{ageDays: 24, title: "Moving day", platformID: "youtube", styleID: "vlog", overallScores: []int{64}},
			{ageDays: 15, title: "Budgeting 101", platformID: "instagram", styleID: "educational", overallScores: []int{72}},
			{ageDays: 6, title: "Leg day at home", platformID: "tiktok", styleID: "fitness", overallScores: []int{70, 77}},
			{ageDays: 1, title: "A week in Crete", platformID: "youtube", styleID: "travel", overallScores: []int{83}},
		},
	},
	{
		email: "pro@example.com", planID: plan.Pro,
		profiles: []brand.ProfileSettings{
			{
				Name: "Trail diaries", Colors: []string{"#07202B", "#14505F", "#FF9A4D", "#FFF1D0"}, Fonts: []string{"bebas-neue"},
				Mood: "adventurous", Composition: "rule-of-thirds",
			},
			{
				Name: "Kitchen channel", Colors: []string{"#16412D", "#D63A1F", "#FFC83D"}, Fonts: []string{"playfair-display"},
				Mood: "warm", Composition: "close-up",
			},
		},
		elements: []elementSeed{
			{name: "Channel logo", kind: brand.Logo, defaultOn: true, drawImage: drawCompassLogo},
			{name: "Sun flare", kind: brand.Overlay, drawImage: drawSunOverlay},
		},
		thumbnails: []thumbnailSeed{
			{ageDays: 150, title: "Desk setup under $300", platformID: "youtube", styleID: "modern", overallScores: []int{58}},
			{ageDays: 136, title: "Hello, new channel", platformID: "facebook", styleID: "vlog", isUpload: true, overallScores: []int{62}},
			{ageDays: 121, title: "Episode 1: why now?", platformID: "instagram", styleID: "podcast", overallScores: []int{60}},
			{ageDays: 108, title: "Compound interest", platformID: "youtube", styleID: "educational", overallScores: []int{66}},
			{ageDays: 97, title: "New videos weekly", platformID: "twitter", styleID: "retro", overallScores: []int{69}},
			{ageDays: 86, title: "5 am routine", platformID: "tiktok", styleID: "vlog", overallScores: []int{65}},
			{ageDays: 77, title: "30 days of push-ups", platformID: "youtube", styleID: "fitness", overallScores: []int{71}},
			{ageDays: 68, title: "Is this phone worth it?", platformID: "facebook", styleID: "tech", overallScores: []int{74}},
			{ageDays: 59, title: "Speedrun secrets", platformID: "youtube", styleID: "gaming", isUpload: true, overallScores: []int{72}},
			{ageDays: 51, title: "Sunday dough", platformID: "instagram", profileName: "Kitchen channel", overallScores: []int{77}},
			{ageDays: 44, title: "Island hopping", platformID: "youtube", styleID: "travel", overallScores: []int{80}},
			{ageDays: 37, title: "We need to talk", platformID: "youtube", styleID: "podcast", overallScores: []int{75}},
			{ageDays: 31, title: "Above the clouds", platformID: "twitter", profileName: "Trail diaries", overallScores: []int{79}},
			{ageDays: 26, title: "Lift heavier", platformID: "tiktok", styleID: "fitness", overallScores: []int{82}},
			{ageDays: 21, title: "Three peaks, one day", platformID: "youtube", profileName: "Trail diaries", overallScores: []int{84}},
			{ageDays: 17, title: "This chip changes everything", platformID: "youtube", styleID: "tech", overallScores: []int{81}},
			{ageDays: 14, title: "Shot on film", platformID: "instagram", styleID: "retro", overallScores: []int{83}},
			{ageDays: 11, title: "Sunrise in the Alps", platformID: "youtube", styleID: "vlog"},
			{ageDays: 9, title: "10-minute pizza", platformID: "facebook", styleID: "food", overallScores: []int{78}},
			{ageDays: 7, title: "No way this works", platformID: "youtube", styleID: "reaction"},
			{ageDays: 5, title: "48 hours in Bali", platformID: "instagram", styleID: "travel", overallScores: []int{84}},
			{ageDays: 4, title: "Final boss, no hits", platformID: "tiktok", styleID: "gaming", overallScores: []int{91}},
			{ageDays: 3, title: "Alone in the Alps", platformID: "youtube", styleID: "cinematic", overallScores: []int{86, 88}},
		},
		comparisons: []comparisonSeed{
			{ageDays: 20, titleA: "Island hopping", titleB: "Three peaks, one day", overallA: 82, overallB: 84},
			{ageDays: 10, titleA: "Sunrise in the Alps", titleB: "Three peaks, one day", overallA: 76, overallB: 85},
			{ageDays: 0, titleA: "Island hopping", titleB: "Alone in the Alps", overallA: 81, overallB: 89},
		},
	},
}
