package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"strconv"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/brand"
)

// sampleCacheControl expires a headline sample after a week, since a release can change the renderer.
const sampleCacheControl = "private, max-age=604800"

func (h *handler) ListProfiles(ctx context.Context, _ api.ListProfilesRequestObject) (api.ListProfilesResponseObject, error) {
	profiles, err := h.Brand.ListProfiles(ctx, getUser(ctx).ID)
	return api.ListProfiles200JSONResponse{Items: convertAll(profiles, convertProfile)}, err
}

func (h *handler) GetProfile(ctx context.Context, request api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Brand.GetProfile(ctx, getUser(ctx).ID, request.ID)
	return api.GetProfile200JSONResponse(convertProfile(profile)), err
}

func (h *handler) CreateProfile(ctx context.Context, request api.CreateProfileRequestObject) (api.CreateProfileResponseObject, error) {
	profile, err := h.Brand.CreateProfile(ctx, getUser(ctx).ID, convertProfileInput(*request.Body))
	return api.CreateProfile201JSONResponse(convertProfile(profile)), err
}

func (h *handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	profile, err := h.Brand.UpdateProfile(ctx, getUser(ctx).ID, request.ID, convertProfileInput(*request.Body))
	return api.UpdateProfile200JSONResponse(convertProfile(profile)), err
}

func (h *handler) DeleteProfile(ctx context.Context, request api.DeleteProfileRequestObject) (api.DeleteProfileResponseObject, error) {
	return api.DeleteProfile204Response{}, h.Brand.DeleteProfile(ctx, getUser(ctx).ID, request.ID)
}

func (h *handler) GetHeadlineSample(ctx context.Context, request api.GetHeadlineSampleRequestObject) (api.GetHeadlineSampleResponseObject, error) {
	sample, err := h.Brand.RenderHeadlineSample(ctx, getUser(ctx).ID, dereference(request.Params.Colors), dereference(request.Params.Fonts))
	return api.GetHeadlineSample200ImagePngResponse{
		Body: bytes.NewReader(sample), ContentLength: int64(len(sample)),
		Headers: api.GetHeadlineSample200ResponseHeaders{CacheControl: sampleCacheControl},
	}, err
}

func (h *handler) ListElements(ctx context.Context, _ api.ListElementsRequestObject) (api.ListElementsResponseObject, error) {
	elements, err := h.Brand.ListElements(ctx, getUser(ctx).ID)
	return api.ListElements200JSONResponse{Items: convertAll(elements, convertElement)}, err
}

func (h *handler) CreateElement(ctx context.Context, request api.CreateElementRequestObject) (api.CreateElementResponseObject, error) {
	var element brand.Element
	err := useUploadForm(request.Body, func(form uploadForm) error {
		isDefaultOn, err := strconv.ParseBool(cmp.Or(form.GetValue("defaultOn"), "false"))
		if err != nil {
			return apperror.NewInvalidField("defaultOn", "is neither true nor false")
		}
		element, err = h.Brand.CreateElement(ctx, getUser(ctx), brand.ElementUpload{
			File: form.File, Name: form.GetValue("name"), Kind: form.GetValue("kind"), DefaultOn: isDefaultOn,
		})
		return err
	})
	return api.CreateElement201JSONResponse(convertElement(element)), err
}

func (h *handler) UpdateElement(ctx context.Context, request api.UpdateElementRequestObject) (api.UpdateElementResponseObject, error) {
	changes := brand.ElementChanges{Name: request.Body.Name, DefaultOn: request.Body.DefaultOn}
	element, err := h.Brand.UpdateElement(ctx, getUser(ctx).ID, request.ID, changes)
	return api.UpdateElement200JSONResponse(convertElement(element)), err
}

func (h *handler) DeleteElement(ctx context.Context, request api.DeleteElementRequestObject) (api.DeleteElementResponseObject, error) {
	return api.DeleteElement204Response{}, h.Brand.DeleteElement(ctx, getUser(ctx).ID, request.ID)
}

func convertProfileInput(input api.StyleProfileInput) brand.ProfileSettings {
	return brand.ProfileSettings{
		Name: input.Name, Colors: input.Colors, Fonts: input.Fonts, Mood: input.Mood, Composition: input.Composition,
	}
}

func convertProfile(profile brand.Profile) api.StyleProfile {
	return api.StyleProfile{
		ID: profile.ID, UserID: profile.UserID, UpdatedAt: profile.UpdatedAt,
		Name: profile.Name, Colors: profile.Colors, Fonts: profile.Fonts, Mood: profile.Mood, Composition: profile.Composition,
	}
}

func convertElement(element brand.Element) api.Element {
	return api.Element{
		ID: element.ID, UserID: element.UserID, Name: element.Name, Kind: api.ElementKind(element.Kind),
		ImageKey: element.ImageKey, DefaultOn: element.DefaultOn,
	}
}
