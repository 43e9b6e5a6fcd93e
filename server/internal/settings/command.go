package settings

import (
	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/event"
)

// runCommand runs command in a transaction and publishes the lookups topic.
//
// The settings commands of one organisation run serially, so a rule that spans several rows,
// such as keeping an active admin, holds under concurrent requests.
func runCommand(scope access.Scope, command func(access.Scope) error) error {
	return scope.Transact(func(scope access.Scope) error {
		if err := scope.LockOrganisation(); err != nil {
			return err
		}
		if err := command(scope); err != nil {
			return err
		}
		return event.PublishTopics(scope, api.EventTopicLookups)
	})
}

// runCommandWithResult is runCommand for a command that returns a record.
func runCommandWithResult[Result any](scope access.Scope, command func(access.Scope) (Result, error)) (Result, error) {
	var result Result
	err := runCommand(scope, func(scope access.Scope) (err error) {
		result, err = command(scope)
		return err
	})
	return result, err
}

// refuseIfExists returns refusal if query has a row.
func refuseIfExists(scope access.Scope, refusal error, query string, args ...any) error {
	var exists bool
	if err := scope.DB.Raw("SELECT EXISTS ("+query+")", args...).Scan(&exists).Error; err != nil {
		return err
	}
	if exists {
		return refusal
	}
	return nil
}
