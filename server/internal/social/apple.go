package social

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const appleSecretLifetime = 5 * time.Minute

// Grant is a user's authorization at Apple, which requires an app to revoke it when the account is deleted.
type Grant struct {
	Issuer       string `json:"issuer"`
	RefreshToken string `json:"refreshToken"`
}

// ListGrants returns the user's revocable grants.
func ListGrants(tx *gorm.DB, userID uuid.UUID) ([]Grant, error) {
	var grants []Grant
	if err := tx.Model(&identity{}).Where("user_id = ? AND refresh_token <> ''", userID).Find(&grants).Error; err != nil {
		return nil, fmt.Errorf("list social grants: %w", err)
	}
	return grants, nil
}

// RevokeGrants is idempotent. It skips a grant whose provider is no longer configured.
func (s *Service) RevokeGrants(ctx context.Context, grants []Grant) error {
	for _, grant := range grants {
		for _, candidate := range s.providers {
			if candidate.Issuer != grant.Issuer || !candidate.isApple() {
				continue
			}
			if err := candidate.revokeToken(ctx, grant.RefreshToken); err != nil {
				return fmt.Errorf("revoke grant at %q: %w", candidate.ID, err)
			}
		}
	}
	return nil
}

// revokeToken succeeds for a token that is already revoked (RFC 7009).
func (p *provider) revokeToken(ctx context.Context, refreshToken string) error {
	metadata, err := p.getMetadata(ctx)
	if err != nil {
		return err
	}
	secret, err := p.signAppleSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {p.ClientID},
		"client_secret":   {secret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, metadata.RevocationURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revocation endpoint returned status %d", response.StatusCode)
	}
	return nil
}

func (p *provider) signAppleSecret() (string, error) {
	now := p.now()
	// MapClaims keeps aud a string; RegisteredClaims would encode it as an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": p.AppleTeamID,
		"sub": p.ClientID,
		"aud": p.Issuer,
		"iat": now.Unix(),
		"exp": now.Add(appleSecretLifetime).Unix(),
	})
	token.Header["kid"] = p.AppleKeyID
	secret, err := token.SignedString(p.appleKey)
	if err != nil {
		return "", fmt.Errorf("sign client secret: %w", err)
	}
	return secret, nil
}
