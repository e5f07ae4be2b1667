package ai

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
)

const (
	maxChatReplySize = 1 << 20
	// maxCompletionTokenCount leaves room for reasoning tokens, which count toward the limit.
	maxCompletionTokenCount = 4096
)

type jsonObject = map[string]any

// chatPrompt asks the vision model for a JSON value that follows schema.
type chatPrompt struct {
	instructions string
	userText     string
	jpegImage    []byte
	schemaName   string
	schema       jsonObject
}

type chatReply struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
			Refusal string `json:"refusal"`
		} `json:"message"`
	} `json:"choices"`
}

// completeChat decodes the model's answer to prompt into result.
func (c *HTTPClient) completeChat(ctx context.Context, prompt chatPrompt, result any) error {
	encodedReply, err := c.visionProvider.postJSON(ctx, "chat/completions", c.buildChatRequest(prompt), maxChatReplySize)
	if err != nil {
		return err
	}
	var reply chatReply
	if err := json.Unmarshal(encodedReply, &reply); err != nil {
		return newInvalidReplyError("decode chat reply: %v", err)
	}
	if len(reply.Choices) == 0 {
		return newInvalidReplyError("choices is empty")
	}

	choice := reply.Choices[0]
	if choice.Message.Refusal != "" || choice.FinishReason == "content_filter" {
		return fmt.Errorf("%w: finish_reason %q, refusal %.300q", ErrRefused, choice.FinishReason, choice.Message.Refusal)
	}
	if choice.FinishReason != "stop" {
		return newInvalidReplyError("finish_reason is %q", choice.FinishReason)
	}
	if err := json.Unmarshal([]byte(choice.Message.Content), result); err != nil {
		return newInvalidReplyError("decode %s: %v", prompt.schemaName, err)
	}
	return nil
}

func (c *HTTPClient) buildChatRequest(prompt chatPrompt) jsonObject {
	content := []jsonObject{{"type": "text", "text": prompt.userText}}
	if prompt.jpegImage != nil {
		dataURL := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(prompt.jpegImage)
		content = append(content, jsonObject{"type": "image_url", "image_url": jsonObject{"url": dataURL, "detail": "high"}})
	}
	request := jsonObject{
		"model":    c.config.VisionModel,
		"messages": []jsonObject{{"role": "system", "content": prompt.instructions}, {"role": "user", "content": content}},
		"response_format": jsonObject{
			"type":        "json_schema",
			"json_schema": jsonObject{"name": prompt.schemaName, "strict": true, "schema": prompt.schema},
		},
		"max_completion_tokens": maxCompletionTokenCount,
		"store":                 false,
	}
	if c.config.VisionTemperature != nil {
		request["temperature"] = *c.config.VisionTemperature
	}
	return request
}

// createObjectSchema returns the closed, fully required object that strict mode demands.
func createObjectSchema(properties jsonObject) jsonObject {
	return jsonObject{
		"type":                 "object",
		"properties":           properties,
		"required":             slices.Sorted(maps.Keys(properties)),
		"additionalProperties": false,
	}
}
