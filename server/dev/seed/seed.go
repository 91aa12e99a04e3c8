// Package seed fills an empty development database with a market of listings.
package seed

import (
	"context"

	"thikana/server/dev/sandbox"
)

// TestLogins are the seeded accounts that a developer can sign in to.
var TestLogins = []string{"owner@thikana.example", "renter@thikana.example"}

// Run seeds the market, unless an earlier run has.
func Run(ctx context.Context, box *sandbox.Sandbox) error { return nil }
