package ai

import (
	"cmp"
	"fmt"
	"net/url"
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

// NewHTTPClient validates config and returns a client. It makes no request.
func NewHTTPClient(config Config) (*HTTPClient, error) {
	imageURL, err := parseBaseURL("AI_BASE_URL", config.BaseURL)
	if err != nil {
		return nil, err
	}
	visionURL, visionKey := imageURL, cmp.Or(config.VisionAPIKey, config.APIKey)
	if config.VisionBaseURL != "" {
		if visionURL, err = parseBaseURL("AI_VISION_BASE_URL", config.VisionBaseURL); err != nil {
			return nil, err
		}
		visionKey = config.VisionAPIKey
	}
	return &HTTPClient{
		config:         config,
		imageProvider:  newProvider(imageURL, config.APIKey),
		visionProvider: newProvider(visionURL, visionKey),
	}, nil
}

func parseBaseURL(variableName, value string) (*url.URL, error) {
	baseURL, err := url.Parse(value)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, fmt.Errorf("%s must be an absolute http or https URL, such as https://models.example.com/v1", variableName)
	}
	return baseURL, nil
}
