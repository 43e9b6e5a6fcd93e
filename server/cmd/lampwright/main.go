// Command lampwright runs and administers the Lampwright server.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"lampwright/server/internal/config"
	"lampwright/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:          "lampwright",
		Short:        "Street lighting asset and fault management server",
		SilenceUsage: true,
	}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newCreateOrganisationCommand(), newResetPasswordCommand())
	return root
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			command.Println("The database schema is up to date.")
			return db.Close()
		},
	}
}

func openDatabase(ctx context.Context) (*database.Database, error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.URL)
}
