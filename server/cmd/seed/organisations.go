package main

import (
	"errors"
	"fmt"
	"time"

	"github.com/oapi-codegen/nullable"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/settings"
)

const timeZone = "Europe/Helsinki"

var centre = api.Position{Lat: 60.1710, Lng: 24.9443}

type loginFile struct {
	Password string
	Users    []login
}

type login struct {
	Email       string
	DisplayName string `json:"display_name"`
	Role        api.Role
	// Organisation is "demo", "empty" or "none".
	Organisation string
}

func (demo *demo) createOrganisations(logins loginFile) error {
	demoScope, err := demo.createOrganisation("Helsinki Centre Lighting")
	if err != nil {
		return err
	}
	emptyScope, err := demo.createOrganisation("New Lighting Authority")
	if err != nil {
		return err
	}
	// A user without an organisation is one who was removed from theirs.
	scopes := map[string]access.Scope{"demo": demoScope, "empty": emptyScope, "none": demoScope}
	for _, login := range logins.Users {
		scope, isKnown := scopes[login.Organisation]
		if !isKnown {
			return fmt.Errorf("organisation of %s is %q, expected demo, empty or none", login.Email, login.Organisation)
		}
		if err := demo.createUser(scope, login, logins.Password); err != nil {
			return err
		}
	}
	if demo.admin.Role == "" || demo.supervisor.Role == "" || demo.clerk.Role == "" || len(demo.operatives) < 3 {
		return errors.New("logins.json needs an admin, a supervisor, a clerk and three operatives in the demo organisation")
	}
	_, err = settings.UpdateOrganisation(demoScope, api.OrganisationPatch{EnergyPricePerKwh: nullable.NewNullableWithValue("0.14")})
	return err
}

func (demo *demo) createOrganisation(name string) (access.Scope, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return access.Scope{}, err
	}
	organisation, err := settings.CreateOrganisation(demo.db, settings.NewOrganisation{Name: name, Centre: centre, Currency: "EUR", TimeZone: timeZone})
	return demo.newSetupScope(access.Actor{OrgID: organisation.ID, Location: location}), err
}

func (demo *demo) createUser(scope access.Scope, login login, password string) error {
	user, err := settings.CreateUser(scope, api.CreateUserRequest{Email: login.Email, DisplayName: login.DisplayName, Role: login.Role, Password: password})
	if err != nil || login.Organisation == "empty" {
		return err
	}
	if login.Organisation == "none" {
		return settings.RemoveUser(scope, user.ID)
	}
	actor := access.Actor{UserID: user.ID, OrgID: user.OrgID, Role: user.Role, Location: scope.Location}
	switch user.Role {
	case api.RoleAdmin:
		demo.admin = actor
	case api.RoleSupervisor:
		demo.supervisor = actor
	case api.RoleClerk:
		demo.clerk = actor
	case api.RoleOperative:
		demo.operatives = append(demo.operatives, actor)
	}
	return nil
}
