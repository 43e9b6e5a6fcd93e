// Command devdatabase creates or drops the database at DATABASE_URL, for development and tests.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"lampwright/server/internal/config"
	"lampwright/server/internal/devdatabase"
)

func main() {
	if err := runAction(strings.Join(os.Args[1:], " ")); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runAction(action string) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	switch action {
	case "create":
		return devdatabase.CreateIfAbsent(context.Background(), settings.URL)
	case "drop":
		return devdatabase.Drop(context.Background(), settings.URL)
	default:
		return errors.New("usage: devdatabase create|drop")
	}
}
