package fake

import (
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
)

type chatRequest struct {
	Model    string `json:"model"`
	Messages []struct {
		Role    string          `json:"role"`
		Content json.RawMessage `json:"content"`
	} `json:"messages"`
	ResponseFormat struct {
		Type       string `json:"type"`
		JSONSchema struct {
			Name   string       `json:"name"`
			Strict bool         `json:"strict"`
			Schema strictSchema `json:"schema"`
		} `json:"json_schema"`
	} `json:"response_format"`
	MaxCompletionTokens int      `json:"max_completion_tokens"`
	Temperature         *float64 `json:"temperature"`
	Store               *bool    `json:"store"`
}

// strictSchema has only keywords that strict mode accepts; decoding rejects any other.
type strictSchema struct {
	Type                 string                  `json:"type"`
	Properties           map[string]strictSchema `json:"properties"`
	Required             []string                `json:"required"`
	AdditionalProperties *bool                   `json:"additionalProperties"`
	Items                *strictSchema           `json:"items"`
	Minimum              int                     `json:"minimum"`
	Maximum              int                     `json:"maximum"`
	MinItems             int                     `json:"minItems"`
	MaxItems             int                     `json:"maxItems"`
}

type chatContentPart struct {
	Text     string `json:"text"`
	ImageURL struct {
		URL string `json:"url"`
	} `json:"image_url"`
}

func serveChatCompletion(writer http.ResponseWriter, request *http.Request) {
	content, err := answerChatRequest(request)
	if err != nil {
		writeProviderError(writer, http.StatusBadRequest, "invalid_value", err.Error())
		return
	}
	writeChatCompletion(writer, "stop", string(content))
}

// answerChatRequest assesses the last message's image or, if it has none, shortens its quoted title.
func answerChatRequest(httpRequest *http.Request) ([]byte, error) {
	var request chatRequest
	if err := decodeKnownFields(httpRequest, &request); err != nil {
		return nil, err
	}
	if err := validateChatRequest(request); err != nil {
		return nil, err
	}
	var parts []chatContentPart
	if err := json.Unmarshal(request.Messages[len(request.Messages)-1].Content, &parts); err != nil || len(parts) == 0 {
		return nil, errors.New("last message has no content parts")
	}
	if err := validatePrompt(parts[0].Text); err != nil {
		return nil, err
	}
	if len(parts) == 1 {
		_, quotedTitle, _ := strings.Cut(parts[0].Text, `"`)
		return json.Marshal(map[string]string{"headline": truncateTitle(strings.TrimSuffix(quotedTitle, `"`))})
	}

	image, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(parts[1].ImageURL.URL, "data:image/jpeg;base64,"))
	if err != nil {
		return nil, fmt.Errorf("image_url is not a base64 JPEG data URL: %w", err)
	}
	scores, err := MeasureScores(image)
	if err != nil {
		return nil, err
	}
	return json.Marshal(scores.CreateAssessment())
}

func validateChatRequest(request chatRequest) error {
	format := request.ResponseFormat
	switch {
	case request.Model == "" || len(request.Messages) == 0:
		return errors.New("model and messages are required")
	case request.Store == nil || *request.Store:
		return errors.New("store must be false")
	case format.Type != "json_schema" || format.JSONSchema.Name == "" || !format.JSONSchema.Strict:
		return errors.New("response_format must be a named, strict json_schema")
	case format.JSONSchema.Schema.Type != "object":
		return errors.New("schema root must be an object")
	default:
		return validateStrictSchema(format.JSONSchema.Schema)
	}
}

func validateStrictSchema(schema strictSchema) error {
	if schema.Items != nil {
		return validateStrictSchema(*schema.Items)
	}
	if schema.Type != "object" {
		return nil
	}
	if schema.AdditionalProperties == nil || *schema.AdditionalProperties {
		return errors.New("additionalProperties must be false")
	}
	if names := slices.Sorted(maps.Keys(schema.Properties)); !slices.Equal(names, slices.Sorted(slices.Values(schema.Required))) {
		return fmt.Errorf("required is %v, expected %v", schema.Required, names)
	}
	for name, property := range schema.Properties {
		if err := validateStrictSchema(property); err != nil {
			return fmt.Errorf("property %s: %w", name, err)
		}
	}
	return nil
}

func writeChatCompletion(writer http.ResponseWriter, finishReason, content string) {
	message := map[string]any{"role": "assistant", "content": content, "refusal": nil}
	writeJSON(writer, http.StatusOK, map[string]any{
		"object":  "chat.completion",
		"choices": []map[string]any{{"index": 0, "finish_reason": finishReason, "message": message}},
	})
}
