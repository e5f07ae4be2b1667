package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/user"
)

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.URL)
}

// CreateUser returns the signed-in client of a new account on the plan.
func (s *Server) CreateUser(planID plan.ID) *Client {
	s.t.Helper()
	account, err := user.FindOrCreate(s.DB, uuid.NewString()+"@example.com", s.Clock.Now())
	require.NoError(s.t, err)
	client := s.NewClient()
	client.User.ID = account.ID
	client.Token, err = s.Auth.CreateSession(s.t.Context(), account.ID)
	require.NoError(s.t, err)
	s.SetPlan(client, planID)
	return client
}

// SetPlan puts the client's user on the plan, with a billing cycle that starts now.
func (s *Server) SetPlan(client *Client, planID plan.ID) {
	s.t.Helper()
	now := s.Clock.Now()
	require.NoError(s.t, user.SetPlan(s.DB, client.User.ID, planID, plan.Period{Start: now, End: now.AddDate(0, 1, 0)}))
	client.User = Decode[api.User](client.Get("/me"), http.StatusOK)
}

// ExhaustRateLimit uses up a per-user limit that the client has not used yet.
func (s *Server) ExhaustRateLimit(client *Client, limit ratelimit.Limit) {
	s.t.Helper()
	limiter := ratelimit.New(s.Redis, s.Config.RedisPrefix, s.Clock.Now)
	for range limit.Count {
		require.NoError(s.t, limiter.Consume(s.t.Context(), limit, client.User.ID.String()))
	}
}

// GetUsage returns the user's usage.
func (c *Client) GetUsage() api.Usage {
	c.t.Helper()
	return Decode[api.Usage](c.Get("/usage"), http.StatusOK)
}
