package httpapi

import (
	"time"
	_ "time/tzdata" // The container image has no zone files.
)

// loadTimeZone returns the IANA zone with name, or a 400.
func loadTimeZone(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	// LoadLocation also accepts "" for UTC and "Local" for the server's own zone.
	if err != nil || name == "" || location == time.Local {
		return nil, newInvalidRequestError("timeZone must be an IANA time zone name, received %q", name)
	}
	return location, nil
}

// getLocalDate returns today's date in timeZone, or in UTC when timeZone is nil.
func getLocalDate(timeZone *string) (string, error) {
	location := time.UTC
	if timeZone != nil {
		var err error
		if location, err = loadTimeZone(*timeZone); err != nil {
			return "", err
		}
	}
	return time.Now().In(location).Format(time.DateOnly), nil
}
