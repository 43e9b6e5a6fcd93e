package auth

import (
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.
)

var locationsByName sync.Map

// loadCachedLocation is time.LoadLocation, which reads and parses a file on every call, with a cache.
func loadCachedLocation(name string) (*time.Location, error) {
	if cached, isCached := locationsByName.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err == nil {
		locationsByName.Store(name, location)
	}
	return location, err
}
