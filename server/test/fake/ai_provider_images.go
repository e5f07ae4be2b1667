package fake

import (
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/catalog"
)

const (
	maxPromptLength        = 32_000
	maxDallEPromptLength   = 4000
	maxReferenceImageCount = 16
	maxEditFormSize        = 64 << 20
)

type imageParameters struct {
	Model          string `json:"model"`
	Prompt         string `json:"prompt"`
	Size           string `json:"size"`
	Quality        string `json:"quality"`
	OutputFormat   string `json:"output_format"`
	ResponseFormat string `json:"response_format"`
}

func serveImageGeneration(writer http.ResponseWriter, request *http.Request) {
	var parameters imageParameters
	if err := decodeKnownFields(request, &parameters); err != nil {
		writeProviderError(writer, http.StatusBadRequest, "unknown_parameter", err.Error())
		return
	}
	writeImage(writer, parameters)
}

func serveImageEdit(writer http.ResponseWriter, request *http.Request) {
	request.Body = http.MaxBytesReader(writer, request.Body, maxEditFormSize)
	if err := request.ParseMultipartForm(maxEditFormSize); err != nil {
		writeProviderError(writer, http.StatusBadRequest, "invalid_request", err.Error())
		return
	}
	if err := validateReferenceImages(request.FormValue("model"), request.MultipartForm.File["image[]"]); err != nil {
		writeProviderError(writer, http.StatusBadRequest, "invalid_value", err.Error())
		return
	}
	writeImage(writer, imageParameters{
		Model: request.FormValue("model"), Prompt: request.FormValue("prompt"),
		Size: request.FormValue("size"), Quality: request.FormValue("quality"),
		OutputFormat: request.FormValue("output_format"), ResponseFormat: request.FormValue("response_format"),
	})
}

// writeImage answers with the illustration of the style that the prompt describes.
func writeImage(writer http.ResponseWriter, parameters imageParameters) {
	var width, height int
	_, sizeErr := fmt.Sscanf(parameters.Size, "%dx%d", &width, &height)
	if err := errors.Join(sizeErr, validatePrompt(parameters.Prompt), validateModelRules(parameters, width, height)); err != nil {
		writeProviderError(writer, http.StatusBadRequest, "invalid_value", err.Error())
		return
	}

	request := ai.ImageRequest{StyleID: "cinematic", PlatformID: "youtube"}
	for _, style := range catalog.Styles {
		if strings.Contains(parameters.Prompt, style.Prompt) {
			request.StyleID = style.ID
		}
	}
	if width == height {
		request.PlatformID = "instagram"
	} else if width < height {
		request.PlatformID = "tiktok"
	}
	background, err := CreateBackground(request, 0)
	if err != nil {
		writeProviderError(writer, http.StatusInternalServerError, "server_error", err.Error())
		return
	}
	writeJSON(writer, http.StatusOK, map[string]any{"created": time.Now().Unix(), "data": []map[string]any{{"b64_json": background}}})
}

// validatePrompt also rejects the syntax that self-hosted servers would interpret.
func validatePrompt(prompt string) error {
	if length := utf8.RuneCountInString(prompt); length == 0 || length > maxPromptLength {
		return fmt.Errorf("prompt has %d characters, expected 1 to %d", length, maxPromptLength)
	}
	if strings.ContainsAny(prompt, "|<>") {
		return errors.New("prompt contains pipe or tag syntax")
	}
	return nil
}

func validateModelRules(p imageParameters, width, height int) error {
	isGPTImageRequest := slices.Contains([]string{"low", "medium", "high", "auto"}, p.Quality) &&
		slices.Contains([]string{"", "png", "jpeg", "webp"}, p.OutputFormat) && p.ResponseFormat == ""
	var isValid bool
	switch {
	case p.Model == "":
		return errors.New("model is required")
	case p.Model == "dall-e-3":
		isValid = slices.Contains([]string{"1024x1024", "1792x1024", "1024x1792"}, p.Size) &&
			slices.Contains([]string{"standard", "hd"}, p.Quality) && p.OutputFormat == "" &&
			utf8.RuneCountInString(p.Prompt) <= maxDallEPromptLength
	case strings.HasPrefix(p.Model, "gpt-image-1"):
		isValid = isGPTImageRequest && slices.Contains([]string{"1024x1024", "1536x1024", "1024x1536"}, p.Size)
	default:
		isValid = isGPTImageRequest && isValidCustomSize(width, height)
	}
	if !isValid {
		return fmt.Errorf("model %q does not accept size %q, quality %q, output_format %q and response_format %q",
			p.Model, p.Size, p.Quality, p.OutputFormat, p.ResponseFormat)
	}
	return nil
}

func isValidCustomSize(width, height int) bool {
	longSide, shortSide, pixelCount := max(width, height), min(width, height), width*height
	return width%16 == 0 && height%16 == 0 && longSide <= 3840 && longSide <= 3*shortSide &&
		pixelCount >= 655_360 && pixelCount <= 8_294_400
}

func validateReferenceImages(model string, files []*multipart.FileHeader) error {
	if model == "dall-e-3" {
		return fmt.Errorf("model %q does not support edits", model)
	}
	if len(files) == 0 || len(files) > maxReferenceImageCount {
		return fmt.Errorf("image[] has %d files, expected 1 to %d", len(files), maxReferenceImageCount)
	}
	for _, file := range files {
		if contentType := file.Header.Get("Content-Type"); !slices.Contains([]string{"image/png", "image/jpeg", "image/webp"}, contentType) {
			return fmt.Errorf("image[] has unsupported content type %q", contentType)
		}
	}
	return nil
}

func decodeKnownFields(request *http.Request, result any) error {
	if contentType := request.Header.Get("Content-Type"); contentType != "application/json" {
		return fmt.Errorf("content type is %q, expected application/json", contentType)
	}
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	return decoder.Decode(result)
}
