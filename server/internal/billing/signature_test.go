package billing_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/internal/billing"
)

// The output of: printf '1800000000.{"id":"evt_1"}' | openssl dgst -sha256 -hmac whsec_test.
const (
	validSignature = "45705be2a45ab5acdd1395cc695e9e7073125385ec24194921c401dff44176f8"
	validHeader    = "t=1800000000,v1=" + validSignature
	signedBody     = `{"id":"evt_1"}`
	signingSecret  = "whsec_test"
)

var signingTime = time.Unix(1800000000, 0)

func TestVerifySignatureParsesTheHeader(t *testing.T) {
	t.Parallel()
	for header, isValid := range map[string]bool{
		validHeader: true,
		"t=1800000000,v1=00ff,v1=zz,v1=" + validSignature + ",v0=00": true,
		"":                                  false,
		"t=1800000000":                      false,
		"t=1800000000,v1=":                  false,
		"v1=" + validSignature:              false,
		"t=1800000000,v0=" + validSignature: false,
		"t=1800000001,v1=" + validSignature: false,
		validHeader[:len(validHeader)-2]:    false,
		"t=9223372036854775807,v1=" + validSignature: false,
	} {
		err := billing.VerifySignature(header, []byte(signedBody), signingSecret, signingTime)

		assert.Equal(t, isValid, err == nil, header)
	}
}

func TestVerifySignatureToleratesFiveMinutes(t *testing.T) {
	t.Parallel()
	for seconds, isValid := range map[time.Duration]bool{-301: false, -300: true, 300: true, 301: false} {
		err := billing.VerifySignature(validHeader, []byte(signedBody), signingSecret, signingTime.Add(seconds*time.Second))

		assert.Equal(t, isValid, err == nil, "offset %d s", seconds)
	}
}

func TestVerifySignatureRejectsAnotherSecret(t *testing.T) {
	t.Parallel()
	assert.Error(t, billing.VerifySignature(validHeader, []byte(signedBody), "whsec_other", signingTime))
}

func FuzzVerifySignature(f *testing.F) {
	f.Add(validHeader, signedBody)
	f.Add(validHeader, signedBody+" ")
	f.Add("t=-1,,=,v1==,t", "")
	f.Fuzz(func(t *testing.T, header, body string) {
		if billing.VerifySignature(header, []byte(body), signingSecret, signingTime) != nil {
			return
		}
		assert.True(t, body == signedBody && strings.Contains(strings.ToLower(header), validSignature),
			"accepted header %q with body %q", header, body)
	})
}
