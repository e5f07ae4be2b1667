package apitest

import (
	"sync/atomic"
	"time"
)

// Clock runs at real speed from an offset that a test can change.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}
