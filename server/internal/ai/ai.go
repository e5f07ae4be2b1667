// Package ai is the server's access to image and vision models.
package ai

import (
	"context"
	"errors"
)

// Every error of a Client wraps one of these errors or the context's error.
var (
	// ErrRefused reports that the model declined the request, usually for safety reasons.
	ErrRefused = errors.New("model refused the request")
	// ErrUnavailable reports that the provider failed or returned no usable reply.
	ErrUnavailable = errors.New("model provider is unavailable")
)

// Client calls the models. It retries transient failures itself, within the context's deadline.
type Client interface {
	// GenerateImage returns an encoded, text-free background image.
	GenerateImage(ctx context.Context, request ImageRequest) ([]byte, error)
	// ShortenTitle returns a headline of at most five words in the language of title.
	ShortenTitle(ctx context.Context, title string) (string, error)
	// GradeImages assesses each image independently and concurrently. It returns the
	// assessments in the order of requests, or an error if any of them fails.
	GradeImages(ctx context.Context, requests ...GradeRequest) ([]Assessment, error)
}

// ImageRequest describes a background. Its IDs refer to entries of the catalog package.
type ImageRequest struct {
	Title       string
	ExtraPrompt string
	// StyleID is empty when a style profile supplies MoodID, CompositionID and Colors.
	StyleID          string
	PlatformID       string
	HeadlinePosition string
	MoodID           string
	CompositionID    string
	// Colors holds #RRGGBB values.
	Colors []string
	// Motifs holds PNG reference images.
	Motifs     [][]byte
	HasLogo    bool
	HasOverlay bool
	// Studio selects the model's higher quality setting.
	Studio bool
}

// GradeRequest describes an image to assess.
type GradeRequest struct {
	// Image is a JPEG of at most 1280 px on its long side.
	Image      []byte
	Title      string
	PlatformID string
	BrandNote  string
}
