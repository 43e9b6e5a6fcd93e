// Package config reads the server's settings from the environment.
package config

import "github.com/caarlos0/env/v11"

// Database is the configuration that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,required,notEmpty"`
}

// Server is the configuration of the serve command.
type Server struct {
	Database       Database
	Storage        Storage
	JWTSecret      string   `env:"JWT_SECRET,required,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Storage selects where photos and tile archives are kept.
type Storage struct {
	Directory string `env:"STORAGE_DIRECTORY" envDefault:"storage"`
	S3        S3     `envPrefix:"S3_"`
}

// S3 names a bucket of an S3-compatible service, which replaces the storage directory.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Bucket          string `env:"BUCKET"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// IsConfigured is also true for incomplete settings, which must fail rather than fall back to the disk.
func (settings S3) IsConfigured() bool {
	return settings.Endpoint != "" || settings.Bucket != "" || settings.AccessKeyID != "" || settings.SecretAccessKey != ""
}

// Load reads a configuration struct from the environment.
func Load[T Database | Storage | Server]() (T, error) {
	return env.ParseAs[T]()
}
