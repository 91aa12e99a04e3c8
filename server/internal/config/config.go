// Package config reads the server's settings from the environment.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"thikana/server/internal/mail"
	"thikana/server/internal/photo"
	"thikana/server/internal/tile"
)

const minSecretLength = 32

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	DatabaseURL   string `env:"DATABASE_URL,notEmpty"`
	HTTPAddress   string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	DataDirectory string `env:"DATA_DIRECTORY,notEmpty"`
	Secret        string `env:"SERVER_SECRET,notEmpty"`
	Mail          mail.Config
	Photos        photo.StorageConfig
	Tiles         tile.Config

	// DisableRateLimits has no environment variable, so production cannot set it.
	DisableRateLimits bool
}

// Load parses and validates environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.Secret) < minSecretLength {
		return Config{}, fmt.Errorf("SERVER_SECRET must be at least %d bytes long", minSecretLength)
	}
	return config, nil
}
