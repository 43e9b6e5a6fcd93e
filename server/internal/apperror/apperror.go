// Package apperror defines refusals: errors that the caller caused and that map to a 4xx response.
package apperror

import (
	"errors"
	"fmt"
	"net/http"

	"lampwright/server/api"
)

// Error is a refusal. Set further properties of Body, such as References, after constructing it.
type Error struct {
	Status int           `json:"status"`
	Body   api.ErrorBody `json:"body"`
}

func (e *Error) Error() string {
	return e.Body.Code + ": " + e.Body.Message
}

// As returns the refusal in the chain of err.
func As(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

// New returns a refusal with an HTTP status, a stable code and a technical message.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Body: api.ErrorBody{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// InvalidField returns a 400 validation_failed for the request property at the path field.
func InvalidField(field, format string, args ...any) *Error {
	return InvalidFields([]api.FieldError{{Field: field, Message: fmt.Sprintf(format, args...)}})
}

// InvalidFields returns a 400 validation_failed. fieldErrors must not be empty.
func InvalidFields(fieldErrors []api.FieldError) *Error {
	refusal := New(http.StatusBadRequest, "validation_failed", "%s: %s", fieldErrors[0].Field, fieldErrors[0].Message)
	refusal.Body.FieldErrors = fieldErrors
	return refusal
}

// Forbidden returns a 403 not_permitted.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, "not_permitted", format, args...)
}

// NotFound returns a 404 not_found. It also answers for a record of another organisation.
func NotFound(resource string, id fmt.Stringer) *Error {
	return New(http.StatusNotFound, "not_found", "%s %s does not exist", resource, id)
}

// Conflict returns a 409 for a request that the current state of a record forbids.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// OpenTickets returns a 409 open_tickets for a record that cannot be closed or deleted before those tickets are.
func OpenTickets(resource string, id fmt.Stringer, ticketNumbers []int) *Error {
	refusal := Conflict("open_tickets", "%s %s has open tickets %v", resource, id, ticketNumbers)
	refusal.Body.TicketNumbers = ticketNumbers
	return refusal
}

// TooMany returns a 422 for a collection named subject whose count exceeds limit.
func TooMany(code, subject string, count, limit int) *Error {
	refusal := New(http.StatusUnprocessableEntity, code, "%s has %d items, maximum is %d", subject, count, limit)
	refusal.Body.Count = &count
	refusal.Body.Limit = &limit
	return refusal
}

// TooLarge returns a 413 too_large for an input named subject that exceeds limitBytes.
func TooLarge(subject string, limitBytes int64) *Error {
	refusal := New(http.StatusRequestEntityTooLarge, "too_large", "%s exceeds the maximum of %d bytes", subject, limitBytes)
	refusal.Body.Limit = new(int(limitBytes))
	return refusal
}
