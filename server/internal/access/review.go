package access

import "lampwright/server/api"

// GetReviewReason returns why a supervisor should see every write of the actor, or nil.
func (actor Actor) GetReviewReason() *api.ReviewReason {
	if actor.IsDeactivated {
		return new(api.ReviewReasonUserDeactivated)
	}
	return nil
}
