// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"thikana/server/internal/mail"
	"thikana/server/internal/photo"
	"thikana/server/internal/tile"
)

const minSecretLength = 32

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	DatabaseURL     string `env:"DATABASE_URL,notEmpty"`
	DataDirectory   string `env:"DATA_DIRECTORY,notEmpty"`
	Secret          string `env:"SERVER_SECRET,notEmpty"`
	OperatorContact string `env:"OPERATOR_CONTACT,notEmpty"`
	HTTP            HTTP
	Mail            mail.Config
	Photos          photo.StorageConfig
	Tiles           tile.Config

	// DisableRateLimits has no environment variable, so production cannot set it.
	DisableRateLimits bool
}

// HTTP holds the settings of the listener.
type HTTP struct {
	Address string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	// TrustedProxies are the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// RequestTimeout is below the app's 15 seconds, so that the app shows the server's message.
	RequestTimeout time.Duration `env:"HTTP_REQUEST_TIMEOUT" envDefault:"12s"`
	// ReadTimeout bounds the arrival of a whole request, or one stall of a photo upload.
	ReadTimeout time.Duration `env:"HTTP_READ_TIMEOUT" envDefault:"20s"`
	IdleTimeout time.Duration `env:"HTTP_IDLE_TIMEOUT" envDefault:"2m"`
}

// Load parses and validates environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return Config{}, fmt.Errorf("%s is malformed: %w", findVariableName(reflect.TypeFor[Config](), parseError.Name), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	if len(config.Secret) < minSecretLength {
		return Config{}, fmt.Errorf("SERVER_SECRET must be at least %d bytes long", minSecretLength)
	}
	for name, timeout := range map[string]time.Duration{
		"HTTP_REQUEST_TIMEOUT": config.HTTP.RequestTimeout,
		"HTTP_READ_TIMEOUT":    config.HTTP.ReadTimeout,
		"HTTP_IDLE_TIMEOUT":    config.HTTP.IdleTimeout,
		"SMTP_TIMEOUT":         config.Mail.Timeout,
	} {
		if timeout <= 0 {
			return Config{}, fmt.Errorf("%s must be a positive duration, got %s", name, timeout)
		}
	}
	return config, nil
}

// findVariableName returns the variable behind a field of section, since env's parse errors name only the field.
func findVariableName(section reflect.Type, fieldName string) string {
	for field := range section.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if field.Type.Kind() == reflect.Struct {
			name = findVariableName(field.Type, fieldName)
		} else if field.Name != fieldName {
			continue
		}
		if name != "" {
			return name
		}
	}
	return ""
}
