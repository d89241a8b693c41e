package push

import (
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

func TestPagesListEachNotificationOnceNewestFirst(t *testing.T) {
	f := newFixture(t)
	history := NewHistory(f.db, f.clock)
	var expected []string
	for index := range 2 * pageSize {
		expected = append(expected, strconv.Itoa(index))
	}
	for batch := range slices.Chunk(expected, 30) {
		f.notify(batch...)
		f.clock.Advance(time.Second)
	}
	slices.Reverse(expected)

	first, cursor, err := history.ListNotifications(t.Context(), f.userID, "")
	require.NoError(t, err)
	f.notify("stored between the pages")
	second, lastCursor, err := history.ListNotifications(t.Context(), f.userID, *cursor)
	require.NoError(t, err)

	assert.Equal(t, expected, listBodies(append(first, second...)))
	assert.Nil(t, lastCursor)
}

func TestCursorGivesNoAccessToAnotherUsersNotifications(t *testing.T) {
	f := newFixture(t)
	f.notify("low")
	cursor := strconv.FormatInt(startTime.UnixMilli(), 10) + "_" + uuid.Max.String()
	page, _, err := NewHistory(f.db, f.clock).ListNotifications(t.Context(), uuid.NewString(), cursor)
	require.NoError(t, err)
	assert.Empty(t, page)
}

func TestMalformedCursorIsAValidationError(t *testing.T) {
	f := newFixture(t)
	id := uuid.NewString()
	for _, cursor := range []string{"x", "1_", "_" + id, "-1_" + id, "999999999999999999_" + id, "1_' OR 1=1"} {
		_, _, err := NewHistory(f.db, f.clock).ListNotifications(t.Context(), f.userID, cursor)
		assert.True(t, apierror.HasCode(err, api.ErrorCodeValidationFailed), "cursor %q: %v", cursor, err)
	}
}

func TestPruningDeletesOnlyNotificationsOlderThan90Days(t *testing.T) {
	f := newFixture(t)
	history := NewHistory(f.db, f.clock)
	f.registerDevice(android)
	f.notify("old")
	f.clock.Advance(time.Second)
	f.notify("recent")
	f.clock.Advance(90 * 24 * time.Hour)

	require.NoError(t, history.PruneNotifications(t.Context()))

	page, _, err := history.ListNotifications(t.Context(), f.userID, "")
	require.NoError(t, err)
	assert.Equal(t, []string{"recent"}, listBodies(page))
}

func TestUndeliveredCountExcludesAcknowledgedNotifications(t *testing.T) {
	f := newFixture(t)
	opened := f.connect(f.registerDevice(android))
	f.notify("acknowledged")
	f.acknowledgeAll(opened)
	f.notify("unacknowledged")
	count, err := NewHistory(f.db, f.clock).CountUndelivered(t.Context())
	require.NoError(t, err)
	assert.EqualValues(t, 1, count)
}
