package main

import (
	"maps"
	"os"
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	currentPlatformKey = "current-0123456789abcdef0123456789"
	nextPlatformKey    = "next-0123456789abcdef0123456789abc"
)

// newEnvironment returns a valid environment with overrides applied.
func newEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":      "mysql://klover:password@127.0.0.1:3306/klover",
		"REDIS_URL":         "redis://127.0.0.1:6379",
		"HTTP_ADDRESS":      "127.0.0.1:0",
		"METRICS_ADDRESS":   "127.0.0.1:0",
		"SESSION_SECRET":    "session-0123456789abcdef0123456789",
		"PLATFORM_API_KEYS": currentPlatformKey + ", " + nextPlatformKey,
		"GOOGLE_CLIENT_IDS": "ios.apps.googleusercontent.com",
		"PUSH_RELAY_URL":    "http://127.0.0.1:8088",
		"IOS_BUNDLE_ID":     "no.example.klover",
		"SMTP_HOST":         "127.0.0.1",
		"MAIL_FROM":         "klover@example.com",
		"REPORT_MAIL_TO":    "review@example.com",
		"FILES_DIRECTORY":   "files",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestSpacesAroundListItemsAreIgnored(t *testing.T) {
	loaded, err := loadSettings(newEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, []string{currentPlatformKey, nextPlatformKey}, loaded.PlatformAPIKeys)
}

func TestEmptyEnvironmentNamesEveryRequiredVariable(t *testing.T) {
	_, err := loadSettings(map[string]string{})

	for name := range newEnvironment(nil) {
		assert.ErrorContains(t, err, name+" is required")
	}
}

func TestInvalidValueIsNamed(t *testing.T) {
	testCases := []struct{ name, value, expected string }{
		{"DATABASE_URL", "postgres://127.0.0.1/klover", "DATABASE_URL must be a URL"},
		{"HTTP_ADDRESS", "8080", "HTTP_ADDRESS must have the form host:port"},
		{"LOG_LEVEL", "loud", "LOG_LEVEL is invalid"},
		{"SESSION_SECRET", "changeme", "SESSION_SECRET is weak"},
		{"SESSION_SECRET", strings.Repeat("ab", 32), "SESSION_SECRET is weak"},
		{"PLATFORM_API_KEYS", currentPlatformKey + ",dev-platform-key", "PLATFORM_API_KEYS[1] is weak"},
		{"PLATFORM_API_KEYS", currentPlatformKey + ",", "PLATFORM_API_KEYS[1] is weak"},
		{"GOOGLE_CLIENT_IDS", "12345", "GOOGLE_CLIENT_IDS[0] must end with"},
		{"SMTP_PORT", "70000", "SMTP_PORT is invalid"},
		{"SMTP_TLS", "yes", "SMTP_TLS must be one of"},
		{"SMTP_USERNAME", "klover", "SMTP_PASSWORD is required with SMTP_USERNAME"},
		{"MAIL_FROM", "klover", "MAIL_FROM must be a valid email"},
		{"S3_BUCKET", "klover", "FILES_DIRECTORY cannot be set together with S3_BUCKET"},
		{"S3_BUCKET", "klover", "S3_ENDPOINT is required with S3_BUCKET"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			_, err := loadSettings(newEnvironment(map[string]string{testCase.name: testCase.value}))

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestSMTPLoginWithoutTLSIsRefused(t *testing.T) {
	_, err := loadSettings(newEnvironment(map[string]string{
		"SMTP_TLS": "none", "SMTP_USERNAME": "klover", "SMTP_PASSWORD": "password",
	}))

	assert.EqualError(t, err, "SMTP_USERNAME cannot be set when SMTP_TLS is none")
}

func TestErrorHoldsNoSecret(t *testing.T) {
	_, err := loadSettings(newEnvironment(map[string]string{
		"DATABASE_URL": "mysql://klover:hunter2@/klover", "SESSION_SECRET": "hunter2",
	}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestEverySettingIsDocumented(t *testing.T) {
	page, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)

	for field := range reflect.TypeFor[settings]().Fields() {
		assert.Contains(t, string(page), "`"+field.Tag.Get("env")+"`")
	}
}
