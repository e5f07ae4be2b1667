package config

import (
	"fmt"
	"net/url"
)

// ParseHTTPURL parses the value of an environment variable. Its error omits value, which can hold a password.
func ParseHTTPURL(variableName, value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil, fmt.Errorf("%s is not an absolute http or https URL", variableName)
	}
	return parsed, nil
}
