package httpapi

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v2"
)

func (h *handlers) GetHistory(ctx context.Context, request GetHistoryRequestObject) (GetHistoryResponseObject, error) {
	target, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	history, err := h.Energy.GetHistory(ctx, target, request.Params.Period, request.Params.Date)
	return GetHistory200JSONResponse(history), err
}

func (h *handlers) ExportHistory(ctx context.Context, request ExportHistoryRequestObject) (ExportHistoryResponseObject, error) {
	target, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	startDate, endDate := request.Params.StartDate, request.Params.EndDate
	content, err := h.Energy.ExportCSV(ctx, target, startDate.Time, endDate.Time)
	return csvResponse{fmt.Sprintf("wattkeep-%s-to-%s.csv", startDate, endDate), content}, err
}

type csvResponse struct {
	filename string
	content  []byte
}

func (r csvResponse) VisitExportHistoryResponse(c *fiber.Ctx) error {
	c.Attachment(r.filename)
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	return c.Send(r.content)
}
