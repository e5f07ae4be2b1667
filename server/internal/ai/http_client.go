package ai

import (
	"cmp"

	"thumbstamp/server/internal/config"
)

// Config holds the addresses, keys and model names of an OpenAI-compatible provider.
type Config struct {
	BaseURL    string `env:"AI_BASE_URL,notEmpty"`
	APIKey     string `env:"AI_API_KEY,notEmpty"`
	ImageModel string `env:"AI_IMAGE_MODEL,notEmpty"`
	// StudioImageModel defaults to ImageModel.
	StudioImageModel string `env:"AI_STUDIO_IMAGE_MODEL"`
	VisionModel      string `env:"AI_VISION_MODEL,notEmpty"`
	// VisionBaseURL defaults to BaseURL. When it is set, APIKey is not sent to it.
	VisionBaseURL string `env:"AI_VISION_BASE_URL"`
	VisionAPIKey  string `env:"AI_VISION_API_KEY"`
	// VisionTemperature is omitted from requests when nil, as reasoning models require.
	VisionTemperature *float64 `env:"AI_VISION_TEMPERATURE"`
}

// HTTPClient is a Client for the OpenAI-compatible HTTP API.
type HTTPClient struct {
	config         Config
	imageProvider  *provider
	visionProvider *provider
}

var _ Client = (*HTTPClient)(nil)

// NewHTTPClient validates settings and returns a client. It makes no request.
func NewHTTPClient(settings Config) (*HTTPClient, error) {
	imageURL, err := config.ParseHTTPURL("AI_BASE_URL", settings.BaseURL)
	if err != nil {
		return nil, err
	}
	visionURL, visionKey := imageURL, cmp.Or(settings.VisionAPIKey, settings.APIKey)
	if settings.VisionBaseURL != "" {
		if visionURL, err = config.ParseHTTPURL("AI_VISION_BASE_URL", settings.VisionBaseURL); err != nil {
			return nil, err
		}
		visionKey = settings.VisionAPIKey
	}
	return &HTTPClient{
		config:         settings,
		imageProvider:  newProvider(imageURL, settings.APIKey),
		visionProvider: newProvider(visionURL, visionKey),
	}, nil
}
