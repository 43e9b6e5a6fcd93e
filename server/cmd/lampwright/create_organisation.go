package main

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/settings"
)

func newCreateOrganisationCommand() *cobra.Command {
	var organisation settings.NewOrganisation
	var centre string
	admin := api.CreateUserRequest{Role: api.RoleAdmin}

	command := &cobra.Command{
		Use:   "create-organisation",
		Short: "Create an organisation and its first administrator, whose password is read from standard input",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) (err error) {
			if organisation.Centre, err = parseCentre(centre); err != nil {
				return err
			}
			if err := validateOrganisation(organisation); err != nil {
				return err
			}
			if admin.Password, err = readPassword(command.InOrStdin()); err != nil {
				return err
			}
			if err := validateAgainstSchema("CreateUserRequest", admin); err != nil {
				return err
			}
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer db.Close()
			if err := createOrganisation(db.WithContext(command.Context()), organisation, admin); err != nil {
				return err
			}
			command.Printf("Created organisation %q with administrator %s.\n", organisation.Name, admin.Email)
			return nil
		},
	}
	flags := command.Flags()
	flags.StringVar(&organisation.Name, "name", "", "name of the organisation")
	flags.StringVar(&centre, "centre", "", "default map centre as LAT,LNG in decimal degrees")
	flags.StringVar(&organisation.TimeZone, "time-zone", "Europe/London", "IANA time zone")
	flags.StringVar(&organisation.Currency, "currency", "GBP", "ISO 4217 currency code")
	flags.StringVar(&admin.Email, "admin-email", "", "email address of the administrator")
	flags.StringVar(&admin.DisplayName, "admin-name", "Administrator", "display name of the administrator")
	for _, name := range []string{"name", "centre", "admin-email"} {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	return command
}

func parseCentre(text string) (api.Position, error) {
	latText, lngText, _ := strings.Cut(text, ",")
	lat, latErr := strconv.ParseFloat(strings.TrimSpace(latText), 64)
	lng, lngErr := strconv.ParseFloat(strings.TrimSpace(lngText), 64)
	if errors.Join(latErr, lngErr) != nil {
		return api.Position{}, fmt.Errorf("--centre is %q, expected LAT,LNG in decimal degrees such as 51.539,-0.143", text)
	}
	return api.Position{Lat: lat, Lng: lng}, nil
}

func validateOrganisation(organisation settings.NewOrganisation) error {
	return validateAgainstSchema("OrganisationPatch", api.OrganisationPatch{
		Name:          &organisation.Name,
		DefaultCentre: &organisation.Centre,
		Currency:      &organisation.Currency,
		TimeZone:      &organisation.TimeZone,
	})
}

func createOrganisation(db *gorm.DB, input settings.NewOrganisation, admin api.CreateUserRequest) error {
	return db.Transaction(func(transaction *gorm.DB) error {
		organisation, err := settings.CreateOrganisation(transaction, input)
		if err != nil {
			return err
		}
		scope := access.Scope{Actor: access.Actor{OrgID: organisation.ID}, DB: transaction, Now: time.Now()}
		_, err = settings.CreateUser(scope, admin)
		return err
	})
}
