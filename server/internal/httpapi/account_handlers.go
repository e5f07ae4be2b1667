package httpapi

import (
	"context"

	"thumbstamp/server/api"
)

func (h *handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Account.DeleteAccount(ctx, getUser(ctx).ID)
}
