package seed

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/dev/sandbox"
	"thikana/server/dev/seed/illustration"
)

// drawBlankScene stands in for the illustrations, which take most of the seed's time.
func drawBlankScene(illustration.Scene, uint64) image.Image {
	return image.NewGray(image.Rect(0, 0, 24, 16))
}

func openSandbox(t *testing.T) *sandbox.Sandbox {
	t.Helper()
	databaseURL, dropDatabase, err := sandbox.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dropDatabase()) })
	environment := map[string]string{"DATABASE_URL": databaseURL, "DATA_DIRECTORY": t.TempDir()}
	server, err := sandbox.Open(t.Context(), sandbox.Options{Environment: environment})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server
}

// The subtests share one seeded database, and the last one moves its clock.
func TestSeed(t *testing.T) {
	server := openSandbox(t)
	require.NoError(t, newSeeder(server, drawBlankScene).seedDatabase(t.Context()))
	countRows := func(t *testing.T, source string, arguments ...any) (rowCount int) {
		t.Helper()
		require.NoError(t, server.Services.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
		return rowCount
	}

	t.Run("fills the map", func(t *testing.T) {
		assert.Greater(t, countRows(t, `listings WHERE status = 'active'`), 1500)
	})

	t.Run("gives the test owner a listing in each tab", func(t *testing.T) {
		assert.Equal(t, 4, countRows(t, `(SELECT DISTINCT status FROM listings JOIN users ON users.id = owner_id WHERE email = $1) AS tabs`, ownerEmail))
	})

	t.Run("gives the test renter favourites and threads", func(t *testing.T) {
		assert.GreaterOrEqual(t, countRows(t, `favourites JOIN users ON users.id = user_id WHERE email = $1`, renterEmail), favouriteCount)
		assert.Equal(t, 3, countRows(t, `conversations JOIN users ON users.id = renter_id WHERE email = $1`, renterEmail))
	})

	t.Run("queues no notification or e-mail", func(t *testing.T) {
		assert.Zero(t, countRows(t, `notifications`))
		assert.Zero(t, countRows(t, `participants WHERE email_due_at IS NOT NULL`))
	})

	t.Run("a later run renews the market and adds nothing", func(t *testing.T) {
		expectedCount := countRows(t, `listings`)
		server.Clock.Advance(7 * day)

		require.NoError(t, newSeeder(server, drawBlankScene).seedDatabase(t.Context()))

		assert.Equal(t, expectedCount, countRows(t, `listings`))
		assert.Greater(t, countRows(t, `listings WHERE status = 'active' AND expires_at > $1`, server.Clock.Now()), 1500)
	})
}
