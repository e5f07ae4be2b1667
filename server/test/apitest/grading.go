package apitest

import (
	"net/http"

	"thumbstamp/server/api"
)

// PostGrade asks for a grade on the thumbnail's own platform.
func (c *Client) PostGrade(thumbnail api.Thumbnail) Response {
	return c.Post("/grades", api.GradeRequest{ThumbnailID: thumbnail.ID, Platform: thumbnail.Platform})
}

// CreateGrade requires PostGrade to succeed.
func (c *Client) CreateGrade(thumbnail api.Thumbnail) api.Grade {
	c.t.Helper()
	return Decode[api.Grade](c.PostGrade(thumbnail), http.StatusCreated)
}

// PostComparison asks for a comparison on YouTube.
func (c *Client) PostComparison(thumbA, thumbB api.Thumbnail) Response {
	return c.Post("/comparisons", api.ComparisonRequest{ThumbAId: thumbA.ID, ThumbBId: thumbB.ID, Platform: "youtube"})
}

// CreateComparison requires PostComparison to succeed.
func (c *Client) CreateComparison(thumbA, thumbB api.Thumbnail) api.Comparison {
	c.t.Helper()
	return Decode[api.Comparison](c.PostComparison(thumbA, thumbB), http.StatusCreated)
}

// GetDetail returns the thumbnail with its grades and comparisons.
func (c *Client) GetDetail(thumbnail api.Thumbnail) api.ThumbnailDetail {
	c.t.Helper()
	return Decode[api.ThumbnailDetail](c.Get("/thumbnails/"+thumbnail.ID.String()), http.StatusOK)
}

// GetAnalytics returns the analytics for a query string such as "timeZone=Asia/Tokyo".
func (c *Client) GetAnalytics(query string) api.Analytics {
	c.t.Helper()
	return Decode[api.Analytics](c.Get("/analytics?"+query), http.StatusOK)
}
