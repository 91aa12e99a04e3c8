// Package clock provides the injected time source and the calendar that counters use.
package clock

import "time"

// India is Asia/Kolkata, which has no daylight saving time.
var India = time.FixedZone("IST", 5*60*60+30*60)

// Clock returns the current time. Production passes time.Now.
type Clock func() time.Time

// Now returns the current time in UTC, at PostgreSQL's microsecond precision.
func (c Clock) Now() time.Time {
	return c().UTC().Truncate(time.Microsecond)
}

// Today returns the current calendar date in India, as midnight UTC.
func (c Clock) Today() time.Time {
	year, month, day := c().In(India).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
