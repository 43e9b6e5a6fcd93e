// Command seed loads the development logins and the demo organisation into a database that has no organisation.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"
	"path/filepath"
	"runtime"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/internal/config"
	"lampwright/server/internal/database"
	"lampwright/server/internal/storage"
)

func main() {
	directory := flag.String("directory", "../dev/demo", "directory that holds logins.json and inventory.json")
	flag.Parse()
	// The load is one long sequence of small statements. Waking further threads for each nearly doubles its CPU time.
	runtime.GOMAXPROCS(1)
	// Ids repeat from one database to the next, so links to demo records stay valid.
	uuid.SetRand(rand.NewChaCha8([32]byte{}))
	if err := run(context.Background(), *directory); err != nil {
		fmt.Fprintln(os.Stderr, "seed:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, directory string) error {
	databaseSettings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	storageSettings, err := config.Load[config.Storage]()
	if err != nil {
		return err
	}
	store, err := storage.New(storageSettings)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseSettings.URL)
	if err != nil {
		return err
	}
	defer db.Close()

	wasEmpty, err := seedIfEmpty(db.WithContext(ctx), store, directory, time.Now().UTC().Truncate(time.Minute))
	if err == nil && wasEmpty {
		fmt.Println("Loaded the demo data.")
	}
	return err
}

// seedIfEmpty loads everything in one transaction, with a history that ends at now.
func seedIfEmpty(db *gorm.DB, store storage.Store, directory string, now time.Time) (wasEmpty bool, err error) {
	logins, err := readJSON[loginFile](filepath.Join(directory, "logins.json"))
	if err != nil {
		return false, err
	}
	inventory, err := readJSON[inventoryFile](filepath.Join(directory, "inventory.json"))
	if err != nil {
		return false, err
	}
	err = db.Transaction(func(transaction *gorm.DB) error {
		if err := transaction.Raw("SELECT NOT EXISTS (SELECT FROM organisations)").Scan(&wasEmpty).Error; err != nil || !wasEmpty {
			return err
		}
		demo := &demo{db: transaction, store: store, now: now, random: rand.New(rand.NewPCG(1, 1))}
		if err := demo.createOrganisations(logins); err != nil {
			return err
		}
		if err := demo.createAssetTypes(); err != nil {
			return err
		}
		if err := demo.createInventory(inventory); err != nil {
			return err
		}
		demo.schedulePastRepairs()
		demo.scheduleElectricalTests()
		demo.scheduleCableFaults()
		demo.scheduleCurrentWork()
		demo.scheduleOfficeWork()
		return demo.runSchedule()
	})
	return wasEmpty, err
}

func readJSON[Content any](path string) (content Content, err error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return content, err
	}
	if err := json.Unmarshal(data, &content); err != nil {
		return content, fmt.Errorf("parse %s: %w", path, err)
	}
	return content, nil
}
