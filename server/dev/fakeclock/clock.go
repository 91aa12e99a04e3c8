// Package fakeclock is a running clock that can be shifted.
package fakeclock

import (
	"sync/atomic"
	"time"
)

// Clock is the system time plus an offset. The zero value has no offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the shifted time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance shifts the clock by duration, which may be negative.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set shifts the clock so that it now reads instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}
