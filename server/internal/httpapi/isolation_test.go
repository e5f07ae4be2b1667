package httpapi_test

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

var publicOperationIDs = []string{
	"getHealth", "getReadiness", "getConfig", "streamEvents", "sendSignInCode", "verifySignInCode", "startSocialSignIn",
	"redirectSocialQuery", "redirectSocialForm", "completeSocialSignIn", "returnFromBilling", "receiveBillingWebhook",
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type operation struct{ id, method, path string }

func listOperations(t *testing.T) []operation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			operations = append(operations, operation{definition.OperationID, method, path})
		}
	}
	return operations
}

func TestOnlyListedOperationsArePublic(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()

	for _, operation := range listOperations(t) {
		response := client.SendJSON(operation.method, pathParameterPattern.ReplaceAllString(operation.path, uuid.NewString()), nil)

		assert.Equal(t, !slices.Contains(publicOperationIDs, operation.id), response.Status == http.StatusUnauthorized, operation.id)
	}
}

// createResources gives the owner one of everything, and returns the IDs by their path's first segment.
func createResources(owner *apitest.Client) map[string]string {
	generated, uploaded := owner.Generate(apitest.NewGenerateRequest()), owner.UploadBlank("youtube")
	request := api.ComparisonRequest{ThumbAId: generated.ID, ThumbBId: uploaded.ID, Platform: "youtube"}
	comparison := apitest.Decode[api.Comparison](owner.Post("/comparisons", request), http.StatusCreated)
	return map[string]string{
		"thumbnails": generated.ID.String(), "images": generated.ImageKey,
		"comparisons": comparison.ID.String(), "grades": comparison.GradeA.ID.String(),
		"profiles": owner.CreateProfile().ID.String(), "elements": owner.CreateElement(api.ElementKindLogo, true).ID.String(),
	}
}

func TestAnotherUsersIDInAPathIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	resourceIDs, other := createResources(server.CreateUser(plan.Pro)), server.CreateUser(plan.Pro)
	bodies := map[string]any{
		"createThumbnailVersion": api.VersionRequest{}, "previewThumbnailVersion": api.VersionRequest{},
		"updateProfile": apitest.NewProfileInput(), "updateElement": api.UpdateElementJSONBody{},
	}

	for _, operation := range listOperations(t) {
		if !pathParameterPattern.MatchString(operation.path) {
			continue
		}
		id := resourceIDs[strings.Split(operation.path, "/")[1]]
		require.NotEmpty(t, id, "createResources lacks a resource for %s", operation.id)

		response := other.SendJSON(operation.method, pathParameterPattern.ReplaceAllString(operation.path, id), bodies[operation.id])

		assert.Equal(t, http.StatusNotFound, response.Status, operation.id)
	}
}

func TestAnotherUsersIDInABodyIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	resourceIDs, other := createResources(server.CreateUser(plan.Pro)), server.CreateUser(plan.Pro)
	ownID := other.UploadBlank("youtube").ID
	requests := []struct {
		path string
		body map[string]any
	}{
		{"/grades", map[string]any{"thumbnailId": resourceIDs["thumbnails"]}},
		{"/comparisons", map[string]any{"thumbAId": ownID, "thumbBId": resourceIDs["thumbnails"]}},
		{"/comparisons", map[string]any{"thumbAId": resourceIDs["thumbnails"], "thumbBId": ownID}},
		{"/thumbnails/generate", map[string]any{"title": "Title", "profileId": resourceIDs["profiles"]}},
		{"/thumbnails/generate", map[string]any{"title": "Title", "styleId": "vlog", "elementIds": []string{resourceIDs["elements"]}}},
	}

	for _, request := range requests {
		request.body["platform"] = "youtube"
		other.Post(request.path, request.body).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestListsHoldNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner, other := server.CreateUser(plan.Pro), server.CreateUser(plan.Pro)
	createResources(owner)
	server.AI.SetMode(fake.AIModeError)
	owner.PostGeneration().RequireStatus(http.StatusBadGateway)

	for _, path := range []string{"/thumbnails", "/generations", "/profiles", "/elements"} {
		assert.Empty(t, apitest.Decode[struct{ Items []any }](other.Get(path), http.StatusOK).Items, path)
	}
	assert.Zero(t, apitest.Decode[api.Analytics](other.Get("/analytics"), http.StatusOK).GradeCount)
}

func TestImageKeyCannotLeaveItsOwnersDirectory(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := server.CreateUser(plan.Starter)
	key := "../" + owner.User.ID.String() + "/" + owner.UploadBlank("youtube").ImageKey

	response := server.CreateUser(plan.Starter).Get("/images/" + url.PathEscape(key))

	response.RequireStatus(http.StatusNotFound)
}
