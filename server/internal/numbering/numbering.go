// Package numbering allocates the short per-organisation numbers of faults, tickets and cable faults.
package numbering

import "lampwright/server/internal/access"

// Counter names a number sequence. A command that needs several allocates in the order of these constants.
type Counter string

const (
	CableFault Counter = "cable_fault"
	Ticket     Counter = "ticket"
	Fault      Counter = "fault"
)

// Allocate reserves count consecutive numbers and returns the first.
// It locks the counter until the transaction ends, so it is the last lock that a command takes.
func Allocate(scope access.Scope, counter Counter, count int) (int, error) {
	var lastNumber int
	err := scope.DB.Raw(`
		INSERT INTO number_counters (org_id, name, last_number) VALUES (?, ?, ?)
		ON CONFLICT (org_id, name) DO UPDATE SET last_number = number_counters.last_number + excluded.last_number
		RETURNING last_number`, scope.OrgID, counter, count).Scan(&lastNumber).Error
	return lastNumber - count + 1, err
}
