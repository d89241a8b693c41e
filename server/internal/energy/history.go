package energy

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/station"
)

// The years that a query may name.
const (
	minYear = 2000
	maxYear = 2999
)

// Service reads and maintains stored history.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetHistory returns the local day, week or month that contains date, or today when date is nil.
func (s *Service) GetHistory(
	ctx context.Context, target station.Station, period api.HistoryPeriod, date *types.Date,
) (api.History, error) {
	zone, err := loadHistoryZone(target)
	if err != nil {
		return api.History{}, err
	}
	today := types.Date{Time: toLocalDate(s.clock.Now(), zone)}
	if date == nil {
		date = &today
	}
	dates, err := findPeriodDates(period, date.Time)
	if err != nil {
		return api.History{}, err
	}
	bucketPeriod, listStarts, readBuckets := api.BucketPeriodDay, dates.listDayStarts, s.readDays
	if period == api.HistoryPeriodDay {
		bucketPeriod, listStarts, readBuckets = api.BucketPeriodHour, dates.listHourStarts, s.readHours
	}
	buckets, err := readBuckets(ctx, target.ID, dates, zone)
	if err != nil {
		return api.History{}, fmt.Errorf("read %s history of station %s: %w", period, target.ID, err)
	}
	total := sumBuckets(buckets)
	return api.History{
		Period:     period,
		TimeZone:   target.TimeZone,
		Today:      today,
		StartDate:  types.Date{Time: dates.first},
		EndDate:    types.Date{Time: dates.last},
		Slots:      toAPISlots(listStarts(zone), zone),
		Buckets:    toAPIBuckets(buckets, target.ID, bucketPeriod),
		TotalWhIn:  roundWh(total.WhIn),
		TotalWhOut: roundWh(total.WhOut),
	}, nil
}

// loadHistoryZone returns the station's time zone, or history_unsupported.
func loadHistoryZone(target station.Station) (*time.Location, error) {
	if !target.SupportsHistory() {
		return nil, apierror.New(api.ErrorCodeHistoryUnsupported,
			"model %s on firmware %q does not record history", target.Model, target.FirmwareVersion)
	}
	return time.LoadLocation(target.TimeZone)
}

func findPeriodDates(period api.HistoryPeriod, date time.Time) (dateRange, error) {
	if err := validateDate("date", date); err != nil {
		return dateRange{}, err
	}
	switch period {
	case api.HistoryPeriodDay:
		return dateRange{date, date}, nil
	case api.HistoryPeriodWeek:
		return findWeek(date), nil
	case api.HistoryPeriodMonth:
		return findMonth(date), nil
	default:
		return dateRange{}, apierror.Invalid("period", "must be one of: day week month")
	}
}

func validateDate(field string, date time.Time) error {
	if date.Year() < minYear || date.Year() > maxYear {
		return apierror.Invalid(field, fmt.Sprintf("must be in the years %d to %d", minYear, maxYear))
	}
	return nil
}

// readHours regroups the hour rows, since those recorded in another time zone may start off the hour.
func (s *Service) readHours(ctx context.Context, stationID string, dates dateRange, zone *time.Location) ([]bucket, error) {
	start, end := dates.findBounds(zone)
	hours, err := findBuckets(s.db.WithContext(ctx), stationID, api.BucketPeriodHour, start, end)
	return groupBuckets(hours, zone, findHourStart), err
}

// readDays returns the rolled-up day rows, followed by the sums of the hour rows after them.
// Its transaction keeps a concurrent roll-up from changing the rows between the queries.
func (s *Service) readDays(ctx context.Context, stationID string, dates dateRange, zone *time.Location) ([]bucket, error) {
	start, end := dates.findBounds(zone)
	var days []bucket
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rolledUpUntil, err := findRolledUpUntil(tx, stationID, zone)
		if err != nil {
			return err
		}
		boundary := clampTime(rolledUpUntil, start, end)
		if days, err = findBuckets(tx, stationID, api.BucketPeriodDay, start, boundary); err != nil {
			return err
		}
		hours, err := findBuckets(tx, stationID, api.BucketPeriodHour, boundary, end)
		days = append(days, groupBuckets(hours, zone, findDayStart)...)
		return err
	})
	return days, err
}

func clampTime(instant, earliest, latest time.Time) time.Time {
	return earliest.Add(min(max(instant.Sub(earliest), 0), latest.Sub(earliest)))
}

func toAPISlots(starts []time.Time, zone *time.Location) []api.HistorySlot {
	slots := make([]api.HistorySlot, len(starts))
	for index, start := range starts {
		slots[index] = api.HistorySlot{
			Start:     start,
			LocalDate: types.Date{Time: toLocalDate(start, zone)},
			LocalTime: start.In(zone).Format("15:04"),
		}
	}
	return slots
}

func toAPIBuckets(buckets []bucket, stationID string, period api.BucketPeriod) []api.EnergyBucket {
	converted := make([]api.EnergyBucket, len(buckets))
	for index, source := range buckets {
		converted[index] = api.EnergyBucket{
			StationID: stationID,
			Period:    period,
			Start:     source.StartAt,
			WhIn:      roundWh(source.WhIn),
			WhOut:     roundWh(source.WhOut),
		}
	}
	return converted
}

// roundWh rounds to milliwatt-hours, which hides the error of floating-point sums.
func roundWh(wh float64) float64 {
	return math.Round(wh*1000) / 1000
}
