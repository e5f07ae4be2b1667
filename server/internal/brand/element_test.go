package brand_test

import (
	"image/color"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func listElements(client *apitest.Client) []api.Element {
	return apitest.Decode[api.ListElements200JSONResponse](client.Get("/elements"), http.StatusOK).Items
}

func setDefaultOn(client *apitest.Client, element api.Element, isDefaultOn bool) apitest.Response {
	return client.SendJSON(http.MethodPatch, "/elements/"+element.ID.String(), api.UpdateElementJSONBody{DefaultOn: &isDefaultOn})
}

func TestElementKeepsItsTransparency(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	translucentRed := color.NRGBA{R: 255, A: 128}

	response := client.PostFile("/elements", apitest.EncodePNG(t, 8, 8, translucentRed), map[string]string{"name": "Glow", "kind": "overlay"})

	element := apitest.Decode[api.Element](response, http.StatusCreated)
	assert.Equal(t, translucentRed, client.GetImage(element.ImageKey).At(4, 4))
}

func TestElementOverFiveMebibytesIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)

	response := client.PostFile("/elements", make([]byte, 5<<20+1), map[string]string{"name": "Large", "kind": "logo"})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUnknownElementKindIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)

	body := client.PostElement("sticker", false).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("kind"), body.Field)
}

func TestElementLimitIsExactUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)

	counts := apitest.CountStatuses(53, func(int) apitest.Response { return client.PostElement(api.ElementKindLogo, false) })

	assert.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusConflict: 3}, counts)
	assert.Len(t, server.ListFiles(), 50)
}

func TestDefaultCanBeSwitchedOff(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)

	setDefaultOn(client, client.CreateElement(api.ElementKindLogo, true), false).RequireStatus(http.StatusOK)

	assert.False(t, listElements(client)[0].DefaultOn)
}

func TestAtMostFiveElementsAreDefaultOn(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	for range 5 {
		client.CreateElement(api.ElementKindLogo, true)
	}

	client.PostElement(api.ElementKindLogo, true).RequireError(http.StatusConflict, api.ErrorCodeConflict)
	setDefaultOn(client, client.CreateElement(api.ElementKindLogo, false), true).RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestDeletingAnElementRemovesItsFile(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)

	client.Delete("/elements/" + client.CreateElement(api.ElementKindLogo, false).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listElements(client))
	assert.Empty(t, server.ListFiles())
}

func TestElementsAreReadOnlyAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)
	element := client.CreateElement(api.ElementKindLogo, true)

	server.SetPlan(client, plan.Creator)

	client.PostElement(api.ElementKindLogo, false).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	setDefaultOn(client, element, false).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	client.Delete("/elements/"+element.ID.String()).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	assert.Equal(t, []api.Element{element}, listElements(client))
}
