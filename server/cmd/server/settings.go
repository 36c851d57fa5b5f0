package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"reflect"
	"slices"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"klover/server/internal/mail"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

// settings is the server's environment. docs/deployment.md describes each value.
type settings struct {
	DatabaseURL    string     `env:"DATABASE_URL" validate:"required,scheme=mysql"`
	RedisURL       string     `env:"REDIS_URL" validate:"required,scheme=redis rediss"`
	HTTPAddress    string     `env:"HTTP_ADDRESS" validate:"required,listen_address"`
	MetricsAddress string     `env:"METRICS_ADDRESS" validate:"required,listen_address"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	SessionSecret   string   `env:"SESSION_SECRET" validate:"required,secret"`
	PlatformAPIKeys []string `env:"PLATFORM_API_KEYS" validate:"required,dive,secret"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS" validate:"required,dive,endswith=.apps.googleusercontent.com"`

	PushRelayURL string `env:"PUSH_RELAY_URL" validate:"required,scheme=http https"`
	IOSBundleID  string `env:"IOS_BUNDLE_ID" validate:"required"`

	SMTPHost     string       `env:"SMTP_HOST" validate:"required"`
	SMTPPort     uint16       `env:"SMTP_PORT" envDefault:"587" validate:"required"`
	SMTPTLS      mail.TLSMode `env:"SMTP_TLS" envDefault:"starttls" validate:"oneof=starttls implicit none"`
	SMTPUsername string       `env:"SMTP_USERNAME" validate:"excluded_if=SMTPTLS none,required_with=SMTPPassword"`
	SMTPPassword string       `env:"SMTP_PASSWORD" validate:"required_with=SMTPUsername"`
	MailFrom     string       `env:"MAIL_FROM" validate:"required,email"`
	ReportMailTo string       `env:"REPORT_MAIL_TO" validate:"required,email"`

	FilesDirectory    string `env:"FILES_DIRECTORY" validate:"required_without=S3Bucket,excluded_with=S3Bucket"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3Endpoint        string `env:"S3_ENDPOINT" validate:"required_with=S3Bucket,omitempty,scheme=http https"`
	S3Region          string `env:"S3_REGION" validate:"required_with=S3Bucket"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID" validate:"required_with=S3Bucket"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY" validate:"required_with=S3Bucket"`
}

// loadSettings parses and validates environment. Its error has one line for
// each missing or invalid variable, and never includes a secret.
func loadSettings(environment map[string]string) (settings, error) {
	var loaded settings
	var settingErrors []error
	if parseErrors, failed := errors.AsType[env.AggregateError](
		env.ParseWithOptions(&loaded, env.Options{Environment: environment}),
	); failed {
		for _, err := range parseErrors.Errors {
			settingErrors = append(settingErrors, describeParseError(err))
		}
	}
	trimItems(loaded.PlatformAPIKeys)
	trimItems(loaded.GoogleClientIDs)

	fieldErrors, _ := errors.AsType[validator.ValidationErrors](newSettingsValidator().Struct(loaded))
	for _, fieldError := range fieldErrors {
		settingErrors = append(settingErrors, fmt.Errorf("%s %s", fieldError.Field(), describeRule(fieldError)))
	}
	return loaded, errors.Join(settingErrors...)
}

func trimItems(items []string) {
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
}

func describeParseError(err error) error {
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		return fmt.Errorf("%s is invalid: %w", getVariableName(parseError.Name), parseError.Err)
	}
	return err
}

func getVariableName(fieldName string) string {
	field, _ := reflect.TypeFor[settings]().FieldByName(fieldName)
	return field.Tag.Get("env")
}

func describeRule(fieldError validator.FieldError) string {
	parameter := fieldError.Param()
	switch fieldError.Tag() {
	case "required":
		return "is required"
	case "required_with":
		return "is required with " + getVariableName(parameter)
	case "required_without":
		return "is required without " + getVariableName(parameter)
	case "excluded_with":
		return "cannot be set together with " + getVariableName(parameter)
	case "excluded_if":
		fieldName, value, _ := strings.Cut(parameter, " ")
		return fmt.Sprintf("cannot be set when %s is %s", getVariableName(fieldName), value)
	case "secret":
		return fmt.Sprintf("is weak: it needs at least %d characters, %d of them distinct (use: openssl rand -hex 32)",
			minSecretLength, minSecretDistinctCharacters)
	case "scheme":
		return "must be a URL with a host and one of these schemes: " + parameter
	case "listen_address":
		return "must have the form host:port or :port"
	case "oneof":
		return "must be one of: " + parameter
	case "endswith":
		return "must end with " + parameter
	default:
		return "must be a valid " + fieldError.Tag()
	}
}

func newSettingsValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	// RegisterValidation fails only for an empty tag or a nil function.
	_ = validate.RegisterValidation("secret", isStrongSecret)
	_ = validate.RegisterValidation("scheme", isURLWithScheme)
	_ = validate.RegisterValidation("listen_address", isListenAddress)
	return validate
}

func isStrongSecret(field validator.FieldLevel) bool {
	characters := []rune(field.Field().String())
	slices.Sort(characters)
	return len(characters) >= minSecretLength && len(slices.Compact(characters)) >= minSecretDistinctCharacters
}

func isURLWithScheme(field validator.FieldLevel) bool {
	parsed, err := url.Parse(field.Field().String())
	return err == nil && parsed.Host != "" && slices.Contains(strings.Fields(field.Param()), parsed.Scheme)
}

func isListenAddress(field validator.FieldLevel) bool {
	_, port, splitError := net.SplitHostPort(field.Field().String())
	_, portError := strconv.ParseUint(port, 10, 16)
	return splitError == nil && portError == nil
}
