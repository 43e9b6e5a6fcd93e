package ticket_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// listNumbers follows every page of the list, two tickets at a time.
func listNumbers(client *apitest.Client, query string) []int {
	var numbers []int
	firstPagePath := "/tickets?limit=2&" + query
	for path := firstPagePath; ; {
		page := apitest.Decode[api.TicketSummaryList](client.Get(path))
		for _, ticket := range page.Items {
			numbers = append(numbers, ticket.Number)
		}
		if page.NextCursor == nil {
			return numbers
		}
		path = firstPagePath + "&cursor=" + *page.NextCursor
	}
}

// newTicketList returns an organisation with these tickets, each further north than the one before:
// 1 p3 new, 2 p1 assigned, 3 p2 in progress, 4 cancelled and flagged, 5 and 6 completed.
func newTicketList(t *testing.T) *apitest.Organisation {
	t.Helper()
	organisation := apitest.NewOrganisation(t)
	var tickets []api.TicketSummary
	for index, priority := range []api.Priority{"p3", "p1", "p2", "p1", "p1", "p1"} {
		asset := organisation.InsertAsset(model.Asset{
			Reference: "COL-" + string(rune('A'+index)),
			Street:    []string{"Mill Lane", "High Street"}[index%2],
			Lat:       51.5 + float64(index)/100,
			Lng:       -0.1,
		})
		request := api.CreateTicketsRequest{AssetIDs: []uuid.UUID{asset.ID}, Priority: &priority}
		if index > 0 {
			request.AssigneeID = &organisation.Operative.User.ID
		}
		tickets = append(tickets, organisation.Supervisor.CreateGroupedTicket(request))
	}
	organisation.Operative.StartTicket(tickets[2].ID).RequireSuccess()
	organisation.Supervisor.CancelTicket(tickets[3].ID).RequireSuccess()
	for _, ticket := range tickets[3:] {
		organisation.AdvanceTime(time.Minute)
		organisation.Operative.CompleteTicket(ticket.ID, apitest.NewRepair(ticket.AssetIDs[0])).RequireSuccess()
	}
	return organisation
}

func TestListFiltersAndOrdersTickets(t *testing.T) {
	organisation := newTicketList(t)
	expectedNumbersByQuery := map[string][]int{
		"":                                      {2, 3, 1},
		"statuses=new":                          {1},
		"statuses=completed&statuses=cancelled": {6, 5, 4},
		"statuses=completed&statuses=new":       {1, 6, 5},
		"needs_review=true":                     {4},
		"search=mill":                           {3, 1},
		"search=col-b":                          {2},
		"search=T-3":                            {3},
		"search=3":                              {3},
		"sort=distance&lat=51.6&lng=-0.1":       {3, 2, 1},
		"sort=distance&lat=51.4&lng=-0.1&search=mill":            {1, 3},
		"statuses=completed&statuses=new&statuses=assigned":      {2, 1, 6, 5},
		"assignee_id=" + organisation.Operative.User.ID.String(): {2, 3},
	}
	for query, expectedNumbers := range expectedNumbersByQuery {
		assert.Equal(t, expectedNumbers, listNumbers(organisation.Supervisor, query), query)
	}
}

func TestOperativeListsOnlyTheirOwnTickets(t *testing.T) {
	assert.Equal(t, []int{2, 3}, listNumbers(newTicketList(t).Operative, ""))
}

func TestOperativeCannotListAnotherAssigneesTickets(t *testing.T) {
	organisation := newTicketList(t)

	assert.Empty(t, listNumbers(organisation.NewClient(api.RoleOperative), "assignee_id="+organisation.Operative.User.ID.String()))
}

func TestSortByDistanceNeedsAPosition(t *testing.T) {
	apitest.NewOrganisation(t).Supervisor.Get("/tickets?sort=distance").RequireInvalidField("sort")
}

func TestOwnTicketsAreReturnedInFull(t *testing.T) {
	f := newFixture(t)

	list := apitest.Decode[api.TicketList](f.Operative.Get("/tickets/own"))

	require.Len(t, list.Items, 1)
	assert.Equal(t, f.faultID, list.Items[0].Faults[0].ID)
	assert.Empty(t, apitest.Decode[api.TicketList](f.Supervisor.Get("/tickets/own")).Items)
}

func TestCountsSeparateOverdueFromDueToday(t *testing.T) {
	organisation := newTicketList(t)
	organisation.SetTime(time.Date(2027, 1, 11, 9, 0, 0, 0, time.UTC))

	counts := apitest.Decode[api.TicketCounts](organisation.Supervisor.Get("/tickets/counts"))

	assert.Equal(t, api.TicketCounts{NewCount: 1, AssignedCount: 1, InProgressCount: 1, OverdueCount: 1, DueTodayCount: 1, NeedsReviewCount: 1}, counts)
}

func TestCountsOfAnOperativeLeaveOutOtherTickets(t *testing.T) {
	otherOperative := newTicketList(t).NewClient(api.RoleOperative)

	assert.Equal(t, api.TicketCounts{}, apitest.Decode[api.TicketCounts](otherOperative.Get("/tickets/counts")))
}
