package brand_test

import (
	"bytes"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func newBrandRequest(profileID *uuid.UUID, elementIDs ...uuid.UUID) api.GenerateRequest {
	request := apitest.NewGenerateRequest()
	request.ProfileID, request.ElementIds = profileID, new(append([]uuid.UUID{}, elementIDs...))
	return request
}

func TestOmittedElementIDsSelectTheDefaultOnElements(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	logo := client.CreateElement(api.ElementKindLogo, true)
	client.CreateElement(api.ElementKindOverlay, false)

	assert.Equal(t, []uuid.UUID{logo.ID}, client.Generate(apitest.NewGenerateRequest()).ElementIds)
}

func TestEmptyElementIDsSelectNone(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	client.CreateElement(api.ElementKindLogo, true)

	assert.Empty(t, client.Generate(newBrandRequest(nil)).ElementIds)
}

func TestDefaultOnElementsAreUnusedAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)
	client.CreateElement(api.ElementKindLogo, true)

	server.SetPlan(client, plan.Creator)

	assert.Empty(t, client.Generate(apitest.NewGenerateRequest()).ElementIds)
}

func TestProfileAndElementsNeedPro(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Creator)

	for _, request := range []api.GenerateRequest{newBrandRequest(new(uuid.New())), newBrandRequest(nil, uuid.New())} {
		client.Post("/thumbnails/generate", request).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	}
}

func TestSixElementsAreRefused(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)

	response := client.Post("/thumbnails/generate", newBrandRequest(nil, slices.Repeat([]uuid.UUID{uuid.New()}, 6)...))

	assert.Equal(t, "elementIds: count 6 exceeds limit 5", response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message)
}

func TestModelReceivesTheProfileAndOnlyTheMotifs(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)
	profile := client.CreateProfile()
	logo, motif := client.CreateElement(api.ElementKindLogo, false), client.CreateElement(api.ElementKindMotif, false)

	client.Generate(newBrandRequest(&profile.ID, logo.ID, motif.ID))

	assert.Equal(t, ai.ImageRequest{
		Title: "My first vlog", StyleID: "vlog", PlatformID: "youtube", HeadlinePosition: "left", Studio: true,
		Colors: profile.Colors, MoodID: profile.Mood, CompositionID: profile.Composition,
		HasLogo: true, Motifs: [][]byte{client.Get("/images/" + motif.ImageKey).Body},
	}, server.AI.LastImageRequest())
}

func TestVersionKeepsTheLookOfADeletedProfileAndElement(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	profile, logo := client.CreateProfile(), client.CreateElement(api.ElementKindLogo, false)
	request := newBrandRequest(&profile.ID, logo.ID)
	request.StyleID = nil
	original := client.Generate(request)

	client.Delete("/profiles/" + profile.ID.String()).RequireStatus(http.StatusNoContent)
	client.Delete("/elements/" + logo.ID.String()).RequireStatus(http.StatusNoContent)
	version := client.CreateVersion(original, original.Headline)

	assert.True(t, bytes.Equal(client.Get("/images/"+original.ImageKey).Body, client.Get("/images/"+version.ImageKey).Body))
}
