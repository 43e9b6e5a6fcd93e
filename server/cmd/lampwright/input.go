package main

import (
	"bufio"
	"cmp"
	"encoding/json"
	"errors"
	"io"

	"lampwright/server/api"
	"lampwright/server/internal/validation"
)

// readPassword returns the first line of input. An argument would show in the process list and the shell history.
func readPassword(input io.Reader) (string, error) {
	scanner := bufio.NewScanner(input)
	if !scanner.Scan() {
		return "", cmp.Or(scanner.Err(), errors.New("standard input is empty, expected the password"))
	}
	return scanner.Text(), nil
}

// validateAgainstSchema applies to command-line input the rules that the API applies to the same request.
func validateAgainstSchema(schemaName string, request any) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	document, err := json.Marshal(request)
	if err != nil {
		return err
	}
	return validation.ValidateJSON(spec.Components.Schemas[schemaName].Value, document)
}
