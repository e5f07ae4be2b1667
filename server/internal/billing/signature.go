package billing

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
)

const signatureTolerance = 5 * time.Minute

// VerifySignature checks a webhook's "t=<Unix seconds>,v1=<hex HMAC-SHA256>" header against its raw body. The header
// has several v1 values while the secret is being rotated.
func VerifySignature(header string, body []byte, secret string, now time.Time) error {
	var timestamp string
	var signatures [][]byte
	for field := range strings.SplitSeq(header, ",") {
		switch name, value, _ := strings.Cut(field, "="); name {
		case "t":
			timestamp = value
		case "v1":
			if signature, err := hex.DecodeString(value); err == nil {
				signatures = append(signatures, signature)
			}
		}
	}

	seconds, err := strconv.ParseInt(timestamp, 10, 64)
	if err != nil {
		return errors.New("signature header has no integer timestamp")
	}
	if seconds < now.Add(-signatureTolerance).Unix() || seconds > now.Add(signatureTolerance).Unix() {
		return fmt.Errorf("signature timestamp %d is more than %s from the current time", seconds, signatureTolerance)
	}

	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "."))
	mac.Write(body)
	expected := mac.Sum(nil)
	for _, signature := range signatures {
		if hmac.Equal(signature, expected) {
			return nil
		}
	}
	return errors.New("no v1 signature matches the body")
}
