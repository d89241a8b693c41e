// Package energy integrates telemetry into hour and day buckets and answers history queries.
package energy

import "time"

// maxFrameGap is the longest interval between two frames that adds energy.
const maxFrameGap = 60 * time.Second

// bucket is the energy of the slot, hour or day that begins at StartAt.
type bucket struct {
	StartAt time.Time
	WhIn    float64
	WhOut   float64
}

// sample is the power of one telemetry frame at its time of receipt.
type sample struct {
	ReceivedAt time.Time
	WattsIn    float64
	WattsOut   float64
}

// addBucket adds addend to buckets, merging it into the last one when both have the same start.
func addBucket(buckets []bucket, addend bucket) []bucket {
	lastIndex := len(buckets) - 1
	if lastIndex < 0 || !buckets[lastIndex].StartAt.Equal(addend.StartAt) {
		return append(buckets, addend)
	}
	buckets[lastIndex].WhIn += addend.WhIn
	buckets[lastIndex].WhOut += addend.WhOut
	return buckets
}

// integrateSample adds to slots the energy of held's power from its receipt until end.
// An interval that is negative or longer than maxFrameGap adds nothing.
func integrateSample(slots []bucket, held sample, end time.Time) []bucket {
	if end.Sub(held.ReceivedAt) > maxFrameGap {
		return slots
	}
	for start := held.ReceivedAt; start.Before(end); {
		slotStart := start.Truncate(slotDuration)
		slotEnd := slotStart.Add(slotDuration)
		hours := min(end.Sub(start), slotEnd.Sub(start)).Hours()
		slots = addBucket(slots, bucket{slotStart, held.WattsIn * hours, held.WattsOut * hours})
		start = slotEnd
	}
	return slots
}

// findStartFunc is findHourStart or findDayStart.
type findStartFunc func(time.Time, *time.Location) time.Time

// groupBuckets sums buckets, which are in chronological order, into the local hours or days that
// contain their starts.
func groupBuckets(buckets []bucket, zone *time.Location, findStart findStartFunc) []bucket {
	var groups []bucket
	for _, member := range buckets {
		member.StartAt = findStart(member.StartAt, zone)
		groups = addBucket(groups, member)
	}
	return groups
}

func sumBuckets(buckets []bucket) bucket {
	var total bucket
	for _, addend := range buckets {
		total.WhIn += addend.WhIn
		total.WhOut += addend.WhOut
	}
	return total
}
