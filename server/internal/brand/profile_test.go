package brand_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func listProfiles(client *apitest.Client) []api.StyleProfile {
	return apitest.Decode[api.ListProfiles200JSONResponse](client.Get("/profiles"), http.StatusOK).Items
}

func TestProfileColorsAreStoredInUpperCase(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	input := apitest.NewProfileInput()
	input.Colors = []string{"#ff8800"}

	client.Post("/profiles", input).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"#FF8800"}, listProfiles(client)[0].Colors)
}

func TestUpdateReplacesEveryField(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	path := "/profiles/" + client.CreateProfile().ID.String()
	input := api.StyleProfileInput{Name: "Kitchen", Colors: []string{}, Fonts: []string{}, Mood: "warm", Composition: "close-up"}

	client.SendJSON(http.MethodPut, path, input).RequireStatus(http.StatusOK)

	assert.Equal(t, input, apitest.Decode[api.StyleProfileInput](client.Get(path), http.StatusOK))
}

func TestInvalidProfileNamesItsField(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	testCases := []struct {
		field  string
		change func(*api.StyleProfileInput)
	}{
		{"name", func(input *api.StyleProfileInput) { input.Name = " " }},
		{"colors", func(input *api.StyleProfileInput) { input.Colors = []string{"#F80"} }},
		{"colors", func(input *api.StyleProfileInput) { input.Colors = slices.Repeat([]string{"#FF8800"}, 6) }},
		{"fonts", func(input *api.StyleProfileInput) { input.Fonts = []string{"anton", "poppins", "bangers"} }},
		{"fonts", func(input *api.StyleProfileInput) { input.Fonts = []string{"papyrus"} }},
		{"mood", func(input *api.StyleProfileInput) { input.Mood = "hungry" }},
	}

	for _, testCase := range testCases {
		input := apitest.NewProfileInput()
		testCase.change(&input)

		body := client.Post("/profiles", input).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Equal(t, &testCase.field, body.Field)
	}
}

func TestProfileLimitIsExactUnderConcurrency(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)

	counts := apitest.CountStatuses(23, func(int) apitest.Response { return client.Post("/profiles", apitest.NewProfileInput()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusConflict: 3}, counts)
}

func TestProfilesAreReadOnlyAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)
	path := "/profiles/" + client.CreateProfile().ID.String()

	server.SetPlan(client, plan.Creator)

	client.Post("/profiles", apitest.NewProfileInput()).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	client.SendJSON(http.MethodPut, path, apitest.NewProfileInput()).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	client.Delete(path).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	assert.Len(t, listProfiles(client), 1)
}
