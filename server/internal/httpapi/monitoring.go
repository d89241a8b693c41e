package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"wattkeep/server/internal/httpapi/adminapi"
)

func (h *handlers) CheckLiveness(context.Context, CheckLivenessRequestObject) (CheckLivenessResponseObject, error) {
	return CheckLiveness204Response{}, nil
}

func (h *handlers) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	return CheckReadiness204Response{}, h.CheckDatabase(ctx)
}

func (h *handlers) GetMetrics(context.Context, adminapi.GetMetricsRequestObject) (adminapi.GetMetricsResponseObject, error) {
	return metricsResponse{gatherer: h.Metrics}, nil
}

type metricsResponse struct {
	gatherer prometheus.Gatherer
}

func (r metricsResponse) VisitGetMetricsResponse(c *fiber.Ctx) error {
	return adaptor.HTTPHandler(promhttp.HandlerFor(r.gatherer, promhttp.HandlerOpts{}))(c)
}
