//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"

	"thumbstamp/server/test/smtptest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// trustedTLSConfig has httptest's loopback certificate, which the directive above makes this binary's only root.
var trustedTLSConfig = func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
}()

func TestSendSignInCodeDeliversOverTLS(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []string{"starttls", "implicit"} {
		config, received := smtptest.StartWithTLS(t, tlsMode, trustedTLSConfig)

		require.NoError(t, createSender(t, config).SendSignInCode(t.Context(), "ana@example.com", "042917"), tlsMode)

		assert.Len(t, received, 1, tlsMode)
	}
}
