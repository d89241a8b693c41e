package energy

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"strconv"
	"time"

	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/station"
)

const maxExportDays = 400

// ExportCSV returns the hour buckets from startDate to endDate, both inclusive and local, as CSV.
func (s *Service) ExportCSV(ctx context.Context, target station.Station, startDate, endDate time.Time) ([]byte, error) {
	zone, err := loadHistoryZone(target)
	if err != nil {
		return nil, err
	}
	if err := validateExportDates(startDate, endDate); err != nil {
		return nil, err
	}
	hours, err := s.readHours(ctx, target.ID, dateRange{startDate, endDate}, zone)
	if err != nil {
		return nil, fmt.Errorf("read hour buckets of station %s: %w", target.ID, err)
	}
	return formatCSV(hours, zone)
}

func validateExportDates(startDate, endDate time.Time) error {
	if endDate.Before(startDate) {
		return apierror.Invalid("endDate", "must not be before startDate")
	}
	if !endDate.Before(startDate.AddDate(0, 0, maxExportDays)) {
		return apierror.Invalid("endDate", fmt.Sprintf("must end a range of at most %d days", maxExportDays))
	}
	return validateDate("startDate", startDate)
}

// formatCSV returns hours as RFC 4180 text. The offset has its own column, because spreadsheets
// do not parse a time that contains one, and a prefix, because they evaluate a leading sign.
func formatCSV(hours []bucket, zone *time.Location) ([]byte, error) {
	records := [][]string{{"Local time", "UTC offset", "Energy in (Wh)", "Energy out (Wh)"}}
	for _, hour := range hours {
		localStart := hour.StartAt.In(zone)
		records = append(records, []string{
			localStart.Format("2006-01-02 15:04"),
			"UTC" + localStart.Format("-07:00"),
			strconv.FormatFloat(hour.WhIn, 'f', 2, 64),
			strconv.FormatFloat(hour.WhOut, 'f', 2, 64),
		})
	}
	var output bytes.Buffer
	writer := csv.NewWriter(&output)
	writer.UseCRLF = true
	if err := writer.WriteAll(records); err != nil {
		return nil, fmt.Errorf("encode %d hour buckets as CSV: %w", len(hours), err)
	}
	return output.Bytes(), nil
}
