package main

import (
	"errors"
	"fmt"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/model"
	"lampwright/server/internal/settings"
)

func newResetPasswordCommand() *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "reset-password",
		Short: "Set a user's password from standard input and sign them out on every device",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			password, err := readPassword(command.InOrStdin())
			if err != nil {
				return err
			}
			patch := api.UserPatch{Password: &password}
			if err := validateAgainstSchema("UserPatch", patch); err != nil {
				return err
			}
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer db.Close()
			if err := updateUserByEmail(db.WithContext(command.Context()), email, patch); err != nil {
				return err
			}
			command.Printf("Reset the password of %s.\n", email)
			return nil
		},
	}
	command.Flags().StringVar(&email, "email", "", "email address of the user")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}

func updateUserByEmail(db *gorm.DB, email string, patch api.UserPatch) error {
	var user model.User
	err := db.Take(&user, "email = ? AND removed_at IS NULL", auth.NormaliseEmail(email)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("no member of an organisation has --email %q", email)
	}
	if err != nil {
		return err
	}
	_, err = settings.UpdateUser(access.Scope{Actor: access.Actor{OrgID: user.OrgID}, DB: db, Now: time.Now()}, user.ID, patch)
	return err
}
