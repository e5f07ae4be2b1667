package apitest

import (
	"image/color"
	"net/http"
	"strconv"

	"thumbstamp/server/api"
)

// NewProfileInput returns a valid style profile.
func NewProfileInput() api.StyleProfileInput {
	return api.StyleProfileInput{
		Name: "Trail diaries", Colors: []string{"#0B2230", "#FF9A4D"}, Fonts: []string{"anton"}, Mood: "calm", Composition: "centered",
	}
}

// CreateProfile requires the profile of NewProfileInput to be created.
func (c *Client) CreateProfile() api.StyleProfile {
	c.t.Helper()
	return Decode[api.StyleProfile](c.Post("/profiles", NewProfileInput()), http.StatusCreated)
}

// PostElement uploads a small magenta square as an element.
func (c *Client) PostElement(kind api.ElementKind, isDefaultOn bool) Response {
	fields := map[string]string{"name": "Channel mark", "kind": string(kind), "defaultOn": strconv.FormatBool(isDefaultOn)}
	return c.PostFile("/elements", EncodePNG(c.t, 64, 64, color.NRGBA{R: 255, B: 255, A: 255}), fields)
}

// CreateElement requires PostElement to succeed.
func (c *Client) CreateElement(kind api.ElementKind, isDefaultOn bool) api.Element {
	c.t.Helper()
	return Decode[api.Element](c.PostElement(kind, isDefaultOn), http.StatusCreated)
}
